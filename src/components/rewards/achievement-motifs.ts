import type { ColorKey } from '../../domain/colors/palette';
import type { AchievementId } from '../../domain/rewards/achievements';
import { createCirclePath, createRoundedRectanglePath } from '../svg-paths';
import type { MotifLayer } from './emblem';

/** The fabric color of each achievement's emblem, followed by the layers of its motif. */
export const ACHIEVEMENT_MOTIFS: Record<AchievementId, readonly [ColorKey, ...MotifLayer[]]> = {
  'first-item': [
    'green',
    ['stroke', 'accent', 'M24 20V17C24 13 29 13 29 9A5 5 0 0 0 19 9'],
    ['fill', 'light', 'M24 18L45 31.5C48 34 47 38 43 38H5C1 38 0 34 3 31.5ZM24 23.5L8 34H40Z'],
  ],
  'ten-items': [
    'blue',
    [
      'fill',
      'light',
      createRoundedRectanglePath(9, 7, 30, 10, 5) + createRoundedRectanglePath(5, 31, 38, 10, 5),
    ],
    ['fill', 'accent', createRoundedRectanglePath(7, 19, 34, 10, 5)],
    ['stroke', 'fabric', 'M19 7Q24 15 29 7M20 24H41M5 36H28'],
  ],
  'thirty-items': [
    'brown',
    ['fill', 'light', 'M13 7L2 3V45L13 41ZM35 7L46 3V45L35 41Z'],
    ['stroke', 'light', 'M13 8H35M13 40H35M24 8V15'],
    ['fill', 'accent', 'M21 16Q24 19 27 16L33 20L31 25L29 24V35H19V24L17 25L15 20Z'],
    ['stroke', 'fabric', 'M6 22V26M42 22V26'],
  ],
  'five-photos': [
    'charcoal',
    [
      'fill',
      'light',
      'M8 13H14L18 7H30L34 13H40Q45 13 45 18V35Q45 40 40 40H8Q3 40 3 35V18Q3 13 8 13Z',
    ],
    ['fill', 'fabric', createCirclePath(24, 26, 10) + createCirclePath(39, 19, 1.7)],
    ['fill', 'accent', createCirclePath(24, 26, 6.5)],
  ],
  'fifteen-colored-items': [
    'purple',
    [
      'fill',
      'light',
      'M24 4C36 4 45 12 45 22C45 29 40 31 35 31H31C27 31 26 34 28 37C30 41 28 44 24 44A20 20 0 0 1 24 4Z',
    ],
    ['fill', 'accent', createCirclePath(12.5, 26, 3.8) + createCirclePath(27, 12, 3.8)],
    ['fill', 'fabric', createCirclePath(16, 15.5, 3.8) + createCirclePath(36, 20, 3.8)],
  ],
  'three-favorites': [
    'red',
    ['fill', 'light', 'M24 45C12 36 3 29 3 18C3 6 18 2 24 13C30 2 45 6 45 18C45 29 36 36 24 45Z'],
    ['fill', 'accent', createCirclePath(24, 25, 7.5)],
    ['stroke', 'fabric', 'M21.5 22.5L26.5 27.5M26.5 22.5L21.5 27.5'],
  ],
  'first-outfit': [
    'teal',
    ['fill', 'light', 'M19 1Q24 6 29 1L36 3L42 12L36 16L33 12V22H15V12L12 16L6 12L12 3Z'],
    ['fill', 'accent', 'M15 24H33L35 48H26.5L24 32L21.5 48H13Z'],
  ],
  'ten-outfits': [
    'burgundy',
    ['fill', 'accent', 'M12 8L4 10Q1 11 2 14L9 41Q10 43 12 43Z'],
    ['fill', 'light', createRoundedRectanglePath(14, 4, 30, 40, 4)],
    ['fill', 'fabric', 'M24 11H26Q29 16 32 11H34L33 21L39 36Q29 39 19 36L25 21Z'],
  ],
  'four-occasions': [
    'navy',
    [
      'fill',
      'light',
      'M18 20L5 11Q2 10 1.5 13Q0 24 1.5 35Q2 38 5 37L18 28ZM30 20L43 11Q46 10 46.5 13Q48 24 46.5 35Q46 38 43 37L30 28Z',
    ],
    ['stroke', 'fabric', 'M18 23L10 20M18 25L10 28M30 23L38 20M30 25L38 28'],
    ['fill', 'accent', createRoundedRectanglePath(18.5, 17, 11, 14, 3)],
  ],
  'first-wear': [
    'blue',
    ['fill', 'light', 'M17 6Q24 14 31 6L39 9L47 20L39 25L36 21V42H12V21L9 25L1 20L9 9Z'],
    ['fill', 'accent', createCirclePath(24, 26, 8.5)],
    ['stroke', 'fabric', 'M20 26L23 29L28 23'],
  ],
  'seven-day-streak': [
    'red',
    [
      'fill',
      'accent',
      'M23 1C25 11 40 16 40 30A16 15 0 0 1 8 30C8 24 11 19 14 16Q15 21 18 22C16 14 18 6 23 1Z',
    ],
    ['fill', 'light', 'M25 23C26 28 32 31 32 37A8 8 0 0 1 16 37C16 31 22 29 25 23Z'],
  ],
  'thirty-days': [
    'olive',
    ['fill', 'light', 'M6 18H42V38Q42 42 38 42H10Q6 42 6 38Z'],
    ['fill', 'accent', 'M6 16V12Q6 8 10 8H38Q42 8 42 12V16Z'],
    ['stroke', 'light', 'M15 4V11M33 4V11'],
    [
      'stroke',
      'fabric',
      'M13 26H16M22.5 26H25.5M32 26H35M13 34H16M22.5 34H25.5M30.5 34L32.5 36L36.5 31.5',
    ],
  ],
  'thirty-day-streak': [
    'purple',
    ['fill', 'light', 'M8 4H34V7L30 11H12L8 7ZM8 44H34V41L30 37H12L8 41Z'],
    ['fill', 'accent', createRoundedRectanglePath(11, 12.5, 20, 23, 2)],
    ['stroke', 'fabric', 'M10 21L32 17M10 30L32 26'],
    ['stroke', 'accent', 'M30 14C42 14 43 22 39 27S39 37 45 35'],
  ],
  'hundred-days': [
    'burgundy',
    ['fill', 'accent', 'M5 15L16 23L24 8L32 23L43 15L38 34H10Z'],
    [
      'fill',
      'light',
      createCirclePath(5, 13, 3) + createCirclePath(24, 6, 3) + createCirclePath(43, 13, 3),
    ],
    ['fill', 'light', createRoundedRectanglePath(10, 36, 28, 5, 2)],
    ['fill', 'fabric', 'M24 22L27 26.5L24 31L21 26.5Z'],
  ],
  'four-seasons': [
    'teal',
    ['fill', 'accent', 'M22 13A11 11 0 0 0 22 35Z'],
    ['stroke', 'accent', 'M2 24H7M7 11L11 14.5M7 37L11 33.5M17 4L18.5 9M17 44L18.5 39'],
    [
      'stroke',
      'light',
      'M26 3V45M26 24L44 14M26 24L44 34M26 11L31 6M26 37L31 42M37 11V18L44 21M37 37V30L44 27',
    ],
  ],
  'outfit-worn-twice': [
    'purple',
    ['fill', 'light', 'M4 24V22Q4 10 16 10H32V3L45 13L32 23V16H17Q10 16 10 24Z'],
    ['fill', 'accent', 'M44 24V26Q44 38 32 38H16V45L3 35L16 25V32H31Q38 32 38 24Z'],
  ],
  'item-worn-ten-times': [
    'green',
    [
      'fill',
      'light',
      'M18 5Q24 11 30 5L38 8Q41 10 42 15L46 35L39.5 36.5L36 21V38H12V21L8.5 36.5L2 35L6 15Q7 10 10 8Z',
    ],
    ['fill', 'accent', createRoundedRectanglePath(13, 39.5, 22, 4, 1)],
    [
      'fill',
      'fabric',
      'M24 30C20 27 17.5 25 17.5 21.5C17.5 18 22 16.5 24 20C26 16.5 30.5 18 30.5 21.5C30.5 25 28 27 24 30Z',
    ],
  ],
  'twenty-items-worn': [
    'blue',
    ['stroke', 'light', 'M4 42V9Q4 7 6 7H42Q44 7 44 9V42M1 42H7M41 42H47M14 7V13M24 7V13M34 7V13'],
    ['fill', 'light', 'M14 12L18 15V31H10V15ZM34 12L38 15V34H30V15Z'],
    ['fill', 'accent', 'M24 12L28 15L27 23L29 40H19L21 23L20 15Z'],
  ],
  'item-worn-after-gap': [
    'burgundy',
    ['fill', 'accent', 'M11 30A13 13 0 0 1 37 30Z'],
    ['stroke', 'accent', 'M24 5V12M10 9.5L14 15M38 9.5L34 15M2 21L7 23M46 21L41 23'],
    ['stroke', 'light', 'M3 33H45M11 38.5H37M19 44H29'],
  ],
  'outfit-worn-ten-times': [
    'charcoal',
    [
      'fill',
      'light',
      'M11 21L14 6Q15 2 19 3.5Q24 6 29 3.5Q33 2 34 6L37 21L46 20Q44 28 24 28Q4 28 2 20Z',
    ],
    ['fill', 'fabric', 'M11 15Q24 18 37 15V19Q24 22 11 19Z'],
    ['fill', 'accent', 'M8 31H40V35Q40 42 33 42Q26 42 26 34H22Q22 42 15 42Q8 42 8 35Z'],
  ],
  'item-worn-thirty-times': [
    'brown',
    ['fill', 'light', 'M7 7L24 5C24 17 28 22 38 25Q45 27 45 34H6Q4 27 7 21Z'],
    ['fill', 'accent', 'M5 36H46Q46 40 42 40H22L17 38.5V42H6Z'],
    ['stroke', 'fabric', 'M19 12L25 11M20.5 18L27 16M24 23.5L30 20M36 34Q35 29 38 25'],
  ],
  'first-plan': [
    'navy',
    ['fill', 'light', 'M21 5A19.5 19.5 0 1 0 42 30A17 17 0 0 1 21 5Z'],
    ['fill', 'accent', 'M35 6Q36 14 44 15Q36 16 35 24Q34 16 26 15Q34 14 35 6Z'],
  ],
  'five-planned-days': [
    'olive',
    ['fill', 'light', createRoundedRectanglePath(8, 6, 32, 39, 4)],
    ['fill', 'accent', createRoundedRectanglePath(16, 2, 16, 8, 3)],
    [
      'stroke',
      'fabric',
      'M13 18L15 20L19 16M24 18H34M13 27L15 29L19 25M24 27H34M13 36L15 38L19 34M24 36H31',
    ],
  ],
  'first-capsule': [
    'teal',
    ['fill', 'light', 'M12 7H36L46 19L24 45L2 19Z'],
    ['fill', 'accent', 'M15 19H33L24 45Z'],
    ['stroke', 'fabric', 'M2 19H46M21 7L15 19L24 45L33 19L27 7'],
  ],
  'three-capsules': [
    'burgundy',
    [
      'fill',
      'light',
      createRoundedRectanglePath(5, 23, 18, 17, 2) + createRoundedRectanglePath(25, 23, 18, 17, 2),
    ],
    ['fill', 'accent', createRoundedRectanglePath(15, 4, 18, 17, 2)],
    ['stroke', 'fabric', 'M15 9H33M22 14.5H26M5 28H43M12 33.5H16M32 33.5H36'],
  ],
  'first-packing-list': [
    'green',
    ['stroke', 'light', 'M18 12V8Q18 6 20 6H28Q30 6 30 8V12'],
    ['fill', 'light', createRoundedRectanglePath(4, 12, 40, 27, 5)],
    ['fill', 'accent', 'M10 11H15V40H10ZM33 11H38V40H33Z'],
    ['fill', 'fabric', createCirclePath(26, 29, 3.5) + 'M19 19L25 17.5L26 21.5L20 23Z'],
  ],
  'five-packing-lists': [
    'blue',
    ['fill', 'accent', 'M43 5L17 26L19 39L28 30Z'],
    ['fill', 'light', 'M44 4L2 19L15 26ZM44 4L22 29L36 37Z'],
    ['stroke', 'light', 'M11 32L7 36M14 39L12 41'],
  ],
  'first-guide': [
    'brown',
    ['fill', 'light', 'M23 14Q14 7 3 10V38Q14 35 23 41ZM25 14Q34 7 45 10V38Q34 35 25 41Z'],
    ['fill', 'accent', 'M33 9L40 8V26L36.5 23L33 27Z'],
    ['stroke', 'fabric', 'M8 17Q13 16.5 18 19M8 23Q13 22.5 18 25M8 29Q13 28.5 18 31'],
  ],
  'all-guide-topics': [
    'teal',
    ['stroke', 'light', createCirclePath(24, 25, 20) + 'M24 5V9M24 41V45M4 25H8M40 25H44'],
    ['fill', 'accent', 'M35 14L28.5 29.5L19.5 20.5Z'],
    ['fill', 'light', 'M13 36L28.5 29.5L19.5 20.5Z'],
    ['fill', 'fabric', createCirclePath(24, 25, 2)],
  ],
  'all-guides': [
    'navy',
    ['fill', 'light', 'M24 8L48 19L24 30L0 19ZM11 26.5L24 32.5L37 26.5V36Q24 45 11 36Z'],
    ['stroke', 'accent', 'M24 19L42 22V34'],
    ['fill', 'accent', createCirclePath(24, 19, 2.5) + 'M42 32L45 41H39Z'],
  ],
};
