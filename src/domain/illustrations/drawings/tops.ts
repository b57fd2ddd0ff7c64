import type { Illustration } from '../illustration';
import {
  CREW_NECK,
  SHIRT_COLLAR,
  SHORT_SLEEVES,
  SLIM_SLEEVES,
  TEE_BODY,
  V_NECK,
} from './top-parts';

export const TOPS = {
  tshirt: { layers: [...SHORT_SLEEVES, ...TEE_BODY, ...CREW_NECK] },
  vNeckTee: { layers: [...SHORT_SLEEVES, ...TEE_BODY, ...V_NECK] },
  longSleeveTee: { layers: [...SLIM_SLEEVES, ...TEE_BODY, ...CREW_NECK] },
  henley: {
    layers: [
      ...SLIM_SLEEVES,
      ...TEE_BODY,
      ['trim', 'half', 'M100 46H94.5V92H100'],
      ...CREW_NECK,
      ['stitch', 'single', 'M95 86H105'],
      ['pearl', 'single', 'M100 55v12v12', 4],
    ],
  },
  polo: {
    layers: [
      ['fabric', 'pair', 'M53 38Q43 41 39 51L24 85L48 96L62 76Z'],
      ['trim', 'pair', 'M24.5 83L49 94L45.5 100L23 90Z'],
      ['rib', 'pair', 'M25 87L47 97', 6],
      ['drape', 'pair', 'M53 62Q49 76 42 87'],
      ...TEE_BODY,
      ['trim', 'half', 'M100 44H95V84H100'],
      ...SHIRT_COLLAR,
      ['stitch', 'single', 'M95 79H105'],
      ['pearl', 'single', 'M100 56v14', 3.6],
    ],
  },
  tankTop: {
    layers: [
      ['inner', 'half', 'M100 34Q86 34 80 22L72 26L76 70H100'],
      [
        'fabric',
        'half',
        'M100 62C84 62 80 44 80 21L69 23C70 50 68 68 58 78Q65 122 57 175Q78 180 100 180',
      ],
      ['strap', 'pair', 'M79.5 22C79.5 44 84 62 100 62M70 23.5C71 50 69 68 59.5 78', 2.6],
      ['stitch', 'pair', 'M58 170Q78 175 100 175'],
      ['drape', 'single', 'M64 88Q74 112 71 142M136 92Q129 106 128 120M130 128Q128 150 133 170'],
    ],
  },
  camisole: {
    layers: [
      ['strap', 'pair', 'M76 64L78 22L83 76', 1.5],
      ['inner', 'half', 'M100 76Q86 76 73 74V96H100'],
      [
        'fabric',
        'half',
        'M100 86Q86 76 76 59Q71 76 61 85Q64 124 53 170Q64 177 77 175Q88 180 100 179',
      ],
      [
        'trim',
        'pair',
        'M100 86Q86 76 76 59Q71 76 61 85L61.5 92Q68 93 69 86Q75 85 76 77Q78 85 84 85Q85 92 92 91Q94 97 100 95Z',
      ],
      [
        'drape',
        'single',
        'M77 104Q80 142 77 174M124 108Q120 142 123 174M66 128Q66 150 62 170',
        3.4,
      ],
      ['sheen', 'single', 'M87 100Q91 136 87 172M130 100Q130 136 136 168'],
    ],
  },
  cropTop: {
    layers: [
      ['fabric', 'pair', 'M56 62Q46 65 41 74L28 97Q37 106 50 109L65 94Z'],
      ['fabric', 'half', 'M100 57Q87 57 78 53L55 62Q62 80 59 100Q63 118 65 136H100'],
      ['trim', 'half', 'M100 136Q80 136 64.5 133L66 145Q82 148 100 148'],
      ['rib', 'pair', 'M67 139.5Q82 142 100 142'],
      ['trim', 'half', 'M100 56Q87 56 79 52L74 54.5Q77 81 100 81'],
      ['inner', 'half', 'M100 60Q88 60 79.5 57Q83 76.5 100 76.5'],
      ['stitch', 'pair', 'M30.5 93Q40 102 53.5 105'],
      ['drape', 'pair', 'M63 104Q69 117 82 120M55 82Q52 92 46 100'],
    ],
  },
  bodysuit: {
    layers: [
      ['inner', 'half', 'M100 22Q88 22 82 12L76 16L80 104L66 134Q70 166 92 184H100'],
      [
        'fabric',
        'half',
        'M100 52Q84 52 83 42L82 11L73 13C74 36 73 50 65 58C66 78 73 88 72 102Q70 116 64 134C80 144 89 164 91 187Q95 189 100 189',
      ],
      ['strap', 'pair', 'M81.5 12.5L82.5 42Q84 52 100 52', 2.2],
      ['stitch', 'pair', 'M65.5 130.5C83 141 92 163 94 180H100'],
      ['fold', 'pair', 'M81 56C79 74 86 88 85 104Q84 122 81 144'],
      ['drape', 'pair', 'M73 98Q80 103 90 103M72 108Q77 111 84 111', 1.8],
      ['stud', 'pair', 'M96.5 184.5', 2.2],
    ],
  },
  offShoulderTop: {
    layers: [
      ['inner', 'half', 'M100 47Q72 47 46 52L60 70H100'],
      ['fabric', 'half', 'M100 70H58Q66 116 57 156Q78 163 100 163'],
      ['shade', 'half', 'M100 80H60L62 106Q72 112 82 108Q90 113 100 111'],
      [
        'fabric',
        'half',
        'M100 62Q68 62 46 52Q33 68 25 90Q31 98 42 96Q49 105 62 101Q71 108 82 104Q91 109 100 106',
      ],
      ['trim', 'half', 'M100 61Q68 61 46 51L42.5 56Q66 67 100 67'],
      ['rib', 'pair', 'M46 54.5Q67 64 100 64', 5],
      [
        'drape',
        'pair',
        'M52 63Q44 80 42 96M68 68Q62 86 62 101M86 70Q82 88 82 104M73 118Q75 138 70 156',
        3.2,
      ],
      ['stitch', 'pair', 'M58 152Q78 159 100 159'],
    ],
  },
  graphicTee: {
    layers: [
      ...SHORT_SLEEVES,
      ...TEE_BODY,
      ...CREW_NECK,
      ['contrast', 'single', 'M86 90a14 14 0 0 1 28 0Z'],
      [
        'piping',
        'pair',
        'M100 71V63M91 73.5L88 68M84.5 79L78 74.5M81.5 86.5L76 85.5M76 96q4 4 8 0q4 4 8 0q4 4 8 0M84 103q4 4 8 0q4 4 8 0M92 110q4 4 8 0',
        2,
      ],
    ],
  },
  rugbyShirt: {
    layers: [
      ...SLIM_SLEEVES,
      ...TEE_BODY,
      ['inner', 'half', 'M100 19Q91 19 85 20.5L83 28L100 46'],
      ['lightSole', 'half', 'M100 44H95V82H100'],
      ['lightSole', 'pair', 'M85 20Q87 35 100 44L87 55Q78 44 77 30Z'],
      ['pearl', 'single', 'M100 55v10v10'],
    ],
  },
  halterTop: {
    layers: [
      ['strap', 'pair', 'M88 42Q86 26 100 23Q88 10 86 18Q88 25 100 23', 2.2],
      ['fabric', 'half', 'M100 47Q92 47 87 40C82 62 74 80 61 89Q69 128 62 168Q80 175 100 175'],
      ['strap', 'pair', 'M87 40Q92 47 100 47', 3],
      ['drape', 'pair', 'M90 51Q84 76 76 98M97 52Q94 72 93 90M72 120Q75 144 72 166'],
      ['stitch', 'pair', 'M63 163.5Q80 170.5 100 170.5'],
    ],
  },
  tubeTop: {
    layers: [
      ['inner', 'half', 'M100 60Q78 60 60 59V76H100'],
      ['fabric', 'half', 'M100 69Q80 54 57 59C46 78 64 104 63 122L61 142Q80 148 100 148'],
      ['panel', 'pair', 'M100 69Q80 54 57 59Q49 74 56 93Q82 101 100 83Z'],
      ['trim', 'half', 'M100 66Q95 66 95 69V83Q95 86 100 86'],
      [
        'drape',
        'pair',
        'M94 72Q80 66 64 67M94 76Q78 78 62 77M94 80Q82 88 68 88M69 104Q74 120 71 137',
      ],
      ['stitch', 'pair', 'M61.5 137.5Q80 143.5 100 143.5'],
    ],
  },
  corsetTop: {
    layers: [
      ['inner', 'half', 'M100 54Q80 54 64 50V76H100'],
      [
        'fabric',
        'half',
        'M100 66Q90 44 72 44Q58 47 55 62C58 88 69 104 68 120Q67 132 62 144Q84 148 100 164',
      ],
      ['panel', 'pair', 'M100 66Q90 44 72 44Q58 47 55 62Q62 84 80 84Q95 83 100 66Z'],
      [
        'seam',
        'pair',
        'M72 44Q72 66 78 84Q85 118 82 152M66 79Q78 114 72 147M91 80Q93 120 92 157.5M100 66V164',
      ],
      ['stitch', 'pair', 'M56.5 69Q64 87 80 87Q93 86 98 76M64 141Q85 145 100 160'],
      ['stud', 'single', 'M100 88v13v13v13v13', 2.8],
    ],
  },
} satisfies Record<string, Illustration>;
