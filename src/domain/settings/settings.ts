import * as v from 'valibot';

import { HEMISPHERES } from '../dates/season';
import { createTextSchema, idSchema } from '../wardrobe/field-schemas';

export const MAX_DISPLAY_NAME_LENGTH = 30;

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const ANIMATION_SPEEDS = ['off', 'normal', 'fast'] as const;
export type AnimationSpeed = (typeof ANIMATION_SPEEDS)[number];

const currencyCodeSchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

export const settingsSchema = v.object({
  id: idSchema,
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  theme: v.picklist(THEME_PREFERENCES),
  notificationsOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  haptics: v.boolean(),
  animationSpeed: v.picklist(ANIMATION_SPEEDS),
  tutorialDone: v.boolean(),
  points: v.pipe(v.number(), v.integer(), v.minValue(0)),
  currency: currencyCodeSchema,
  hemisphere: v.picklist(HEMISPHERES),
  removeBackgroundsAutomatically: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** ISO 3166-1 regions in which most of the population lives south of the equator. */
const SOUTHERN_REGION_CODES = (
  'AO AR AS AU BI BO BR BW CD CG CK CL EC FJ FK ID KM LS MG MU MW MZ NA NC NF NR NU NZ ' +
  'PE PF PG PY RE RW SB SC SH SZ TL TO TV TZ UY VU WF WS YT ZA ZM ZW'
).split(' ');

export function createDefaultSettings(
  id: string,
  region: { regionCode: string | null; currencyCode: string | null },
): Settings {
  return {
    id,
    displayName: '',
    theme: 'system',
    notificationsOn: false,
    reminderTime: '20:00',
    haptics: true,
    animationSpeed: 'normal',
    tutorialDone: false,
    points: 0,
    currency: v.is(currencyCodeSchema, region.currencyCode) ? region.currencyCode : 'USD',
    hemisphere: SOUTHERN_REGION_CODES.includes(region.regionCode ?? '') ? 'southern' : 'northern',
    removeBackgroundsAutomatically: true,
  };
}
