import type { LocalDate } from '../dates/local-date';
import type { Wardrobe } from './wardrobe';

/** The clock and id source of one commit. Domain code has none of its own. */
export interface TransitionContext {
  /** ISO timestamp in UTC. */
  now: string;
  today: LocalDate;
  generateId: () => string;
}

export interface AcceptedTransition<Value> {
  status: 'accepted';
  wardrobe: Wardrobe;
  /** Returned to the caller of `commitTransition`: a new record, or the input of an undo. */
  value: Value;
}

export interface RejectedTransition {
  status: 'rejected';
  /** Machine-readable cause, such as `alreadyWorn`. */
  reason: string;
  /** User text, which `commitTransition` shows in a toast. */
  message: string;
}

export type TransitionResult<Value = undefined> = AcceptedTransition<Value> | RejectedTransition;

export type Transition<Value = undefined> = (
  wardrobe: Wardrobe,
  context: TransitionContext,
) => TransitionResult<Value>;

export function acceptTransition(wardrobe: Wardrobe): AcceptedTransition<undefined>;
export function acceptTransition<Value>(
  wardrobe: Wardrobe,
  value: Value,
): AcceptedTransition<Value>;
export function acceptTransition(wardrobe: Wardrobe, value?: unknown): AcceptedTransition<unknown> {
  return { status: 'accepted', wardrobe, value };
}

export function rejectTransition(reason: string, message: string): RejectedTransition {
  return { status: 'rejected', reason, message };
}
