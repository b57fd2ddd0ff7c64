import type { Illustration, Layer } from '../illustration';
import { SHORT_DENIM_DETAILS, SHORT_WAISTBAND } from './bottom-parts';

const TAILORED_SHORTS: Layer[] = [
  ['fabric', 'half', 'M100 56H58Q48 88 41 152Q66 160 92 158L100 114'],
  ['seam', 'single', 'M100 60V114'],
  ['seam', 'pair', 'M68 59L51 88'],
  ['stitch', 'single', 'M109 61V92Q109 100 100 102'],
  ['drape', 'pair', 'M97 113Q86 110 77 102M90 122Q88 136 84 148'],
  ...SHORT_WAISTBAND,
  ['button', 'single', 'M102 55', 4.8],
];

export const SHORTS = {
  shorts: {
    hasVerticalStripes: true,
    layers: [
      ...TAILORED_SHORTS,
      ['fold', 'pair', 'M80 62Q72 100 68 148'],
      ['panel', 'pair', 'M41 143Q66 151 94 149L92.5 159Q66 161 40 153Z'],
    ],
  },
  cargoShorts: {
    layers: [
      ...TAILORED_SHORTS,
      ['fabric', 'pair', 'M44 106L71 110L68 141Q53 142 40 136Z'],
      ['panel', 'pair', 'M44 101L72.5 105L71.5 115L56.5 117L42.5 111Z'],
      ['fold', 'pair', 'M54 117L51.5 139M59 117L56.5 140'],
      ['stitch', 'pair', 'M42 147Q66 155 93 153'],
      ['button', 'pair', 'M57.5 111'],
    ],
  },
  denimShorts: {
    hasVerticalStripes: true,
    layers: [
      ['inner', 'pair', 'M41 127Q60 143 94 143L96 120Z'],
      ['fabric', 'half', 'M100 56H58Q47 86 42 126Q70 130 94 142L100 116'],
      ['panel', 'pair', 'M42 118Q72 122 97 133L94 143Q70 132 40.5 128Z'],
      ['highlight', 'pair', 'M42 118Q72 122 97 133L94 143Q70 132 40.5 128Z'],
      ['drape', 'pair', 'M62 96Q80 99 95 108M62 107Q78 108 93 115', 2.2],
      ['seam', 'single', 'M100 60V116'],
      ...SHORT_DENIM_DETAILS,
    ],
  },
} satisfies Record<string, Illustration>;
