import { getMonth, type LocalDate } from './local-date';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

/** Named values of `Item.seasons`. */
export const SEASON_PRESETS = {
  spring: ['spring'],
  summer: ['summer'],
  autumn: ['autumn'],
  winter: ['winter'],
  warm: ['spring', 'summer'],
  cold: ['autumn', 'winter'],
  mild: ['spring', 'autumn'],
  notWinter: ['spring', 'summer', 'autumn'],
  notSummer: ['spring', 'autumn', 'winter'],
  allYear: [],
} satisfies Record<string, Season[]>;

export const HEMISPHERES = ['northern', 'southern'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

/** Returns the meteorological season: northern spring is March to May. */
export function getSeason(date: LocalDate, hemisphere: Hemisphere): Season {
  const month = getMonth(date);
  const northernMonth = hemisphere === 'northern' ? month : (month + 6) % 12;
  if (northernMonth >= 3 && northernMonth <= 5) return 'spring';
  if (northernMonth >= 6 && northernMonth <= 8) return 'summer';
  if (northernMonth >= 9 && northernMonth <= 11) return 'autumn';
  return 'winter';
}
