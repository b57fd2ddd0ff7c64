/**
 * Joins the non-empty `parts` of an accessibility label. A control's label contains all of its
 * visible text in reading order, so that voice control finds it; a hint can be switched off.
 */
export function joinLabelParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
