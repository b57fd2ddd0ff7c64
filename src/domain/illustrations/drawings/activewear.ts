import type { Illustration } from '../illustration';
import { CREW_NECK, SHORT_SLEEVES, TEE_BODY, V_NECK } from './top-parts';

export const ACTIVEWEAR = {
  workoutShirt: {
    layers: [
      ['fabric', 'half', 'M100 31Q88 31 80 27L58 76Q64 126 57 168Q76 178 100 178'],
      ['panel', 'pair', 'M79 27L54 37Q45 41 40 50L22 82Q33 92 47 95L59 78Q72 56 79 27Z'],
      ['shade', 'pair', 'M59 80Q76 120 67 173L57 168Q64 126 59 80Z'],
      ['piping', 'pair', 'M78 34Q71 58 59 78Q76 120 67 171'],
      ['stitch', 'pair', 'M24.5 78Q35 88 49 91M68 168Q84 173 100 173'],
      ['sheen', 'single', 'M86 74Q84 118 88 156'],
      ...CREW_NECK,
    ],
  },
  workoutTank: {
    layers: [
      ['inner', 'half', 'M100 32Q88 32 82 20L76 23L74 82H100'],
      [
        'fabric',
        'half',
        'M100 58C86 58 82 42 82 20L74 22C76 48 72 70 60 80Q66 124 57 168Q76 180 100 180',
      ],
      ['shade', 'pair', 'M60 82Q76 124 67 174L57 168Q66 124 60 82Z'],
      ['strap', 'pair', 'M81.5 21C81.5 42 86 58 100 58M74.5 23C76.5 48 72 70 61 80', 2.2],
      ['piping', 'pair', 'M62 84Q76 124 67 172'],
      ['stitch', 'pair', 'M69 168Q82 175 100 175'],
      ['drape', 'single', 'M80 96Q84 130 80 162M122 110Q118 136 122 164'],
    ],
  },
  sportsJersey: {
    layers: [
      ...SHORT_SLEEVES,
      ...TEE_BODY,
      ['contrast', 'pair', 'M23 78Q35 88 50.5 92.5L48 96Q33 92 20.7 82Z'],
      ...V_NECK,
      ['piping', 'single', 'M81 96L88 91V131M111 91C98 91 98 131 111 131C124 131 124 91 111 91', 6],
    ],
  },
  sportsBra: {
    layers: [
      ['inner', 'half', 'M100 56Q82 56 74 40L66 44L60 106V130H100'],
      ['fabric', 'half', 'M100 92C80 92 74 68 74 40L61 43C62 70 56 92 43 102Q42 124 50 140H100'],
      ['trim', 'half', 'M100 141Q72 141 49 136L51 154Q72 159 100 159'],
      ['strap', 'pair', 'M73.5 41C73.5 68 80 92 100 92M61.5 44C62.5 70 56 92 44 102', 2.6],
      ['stitch', 'pair', 'M60 84Q60 116 72 139'],
      ['piping', 'pair', 'M52 145.5Q72 150 100 150', 2],
      ['sheen', 'pair', 'M64 98Q74 108 90 110'],
    ],
  },
  bikeShorts: {
    layers: [
      ['inner', 'half', 'M100 34Q82 34 66 35L68 46H100'],
      ['fabric', 'half', 'M100 56H63C52 80 50 110 54 162Q72 168 91 164Q97 132 100 106'],
      ['trim', 'half', 'M100 40Q82 40 66 35Q66 48 62 59Q80 65 100 65'],
      ['seam', 'pair', 'M100 65V106M70 62C60 94 62 130 64 164'],
      ['stitch', 'pair', 'M54 157Q72 163 92 159'],
      ['sheen', 'pair', 'M78 78Q73 114 76 150'],
      ['drape', 'pair', 'M98 106Q90 104 84 98', 2],
    ],
  },
  runningShorts: {
    layers: [
      ['inner', 'half', 'M100 52Q76 52 56 54L58 68H100'],
      ['fabric', 'half', 'M100 66H54Q38 96 32 128C46 146 74 146 93 140L100 122'],
      ['trim', 'half', 'M100 59Q76 59 56 54L53 68Q76 73 100 73'],
      ['rib', 'pair', 'M56 61.5Q76 66 100 66', 11],
      ['piping', 'pair', 'M58 71Q44 100 42 120C44 137 72 140 94 134', 2.6],
      ['seam', 'single', 'M100 73V122'],
      ['drape', 'pair', 'M72 74Q67 88 67 102M86 75Q84 84 85 92M97 121Q86 119 78 112'],
      ['cord', 'pair', 'M97 67Q92 78 94 90'],
    ],
  },
  trackPants: {
    layers: [
      ['fabric', 'half', 'M100 20H71Q60 44 60 74L64 188Q78 191 93 188Q95 124 100 76'],
      ['piping', 'pair', 'M73 25Q63 46 63.5 74L67.5 187M77 26Q67.5 46 68 74L72 188', 2],
      ['trim', 'half', 'M100 12Q84 12 72 10L70.5 22Q84 25 100 25'],
      ['rib', 'pair', 'M73 16.5Q84 18.5 100 18.5'],
      ['seam', 'single', 'M100 25V76'],
      ['drape', 'pair', 'M97 76Q88 72 82 64M90 96Q84 134 86 176'],
      ['cord', 'pair', 'M97 19Q93 30 95 42'],
    ],
  },
  skiPants: {
    layers: [
      ['strap', 'pair', 'M80 48L82 14Q85 9 88 14L95 44', 4],
      ['inner', 'half', 'M100 38Q86 38 75 42L76 52H100'],
      ['fabric', 'half', 'M100 54H73Q62 76 62 100L59 188Q76 192 95 188L100 104'],
      ['trim', 'half', 'M100 46Q86 46 75 42L72 56Q86 60 100 60'],
      ['shade', 'pair', 'M82 168H96L95 188Q88 190 82 190Z'],
      ['seam', 'pair', 'M100 46V104M61.5 128Q80 134 98.5 130M61 148Q80 154 97 150'],
      ['zipper', 'pair', 'M77 66L68 88M66 164V188'],
      ['drape', 'pair', 'M97 102Q88 98 82 90M68 138Q80 144 92 140'],
      ['stud', 'single', 'M104 53'],
    ],
  },
  tennisSkirt: {
    layers: [
      ['inner', 'half', 'M100 50Q82 50 64 51L68 62H100'],
      ['fabric', 'half', 'M100 66H62L28 136L45 139L48 145L66 145L71 150L88 148L92 152H100'],
      ['seam', 'pair', 'M69 70L45 139M79 71L66 145M92 72L88 148'],
      [
        'shade',
        'pair',
        'M69 70L45 139L48 145L52 145ZM79 71L66 145L71 150L73 150ZM92 72L88 148L92 152H94Z',
      ],
      ['piping', 'pair', 'M33 129Q64 142 100 142', 2],
      ['trim', 'half', 'M100 56Q82 56 64 51L61 68Q80 73 100 73'],
    ],
  },
  trackJacket: {
    layers: [
      ['trim', 'pair', 'M21 154L38 156L37 170L21 168Z'],
      ['trim', 'half', 'M100 154H58L60 171H100'],
      ['fabric', 'half', 'M100 30H80L56 78Q53 120 55 148Q55 156 60 158H100'],
      [
        'fabric',
        'pair',
        'M80 29L54 38Q41 43 36 62Q24 108 18 146Q18 153 21 156L39 158Q44 152 45 144L58 84Q72 58 80 29Z',
      ],
      [
        'piping',
        'pair',
        'M78 33L56 41Q44 46 39.5 63Q28 108 23 154M77 38L58 45Q48 49 44 64Q32 110 27.5 155',
        2,
      ],
      ['rib', 'pair', 'M61 164.5H98M22 162L37 164'],
      ['inner', 'half', 'M100 15Q88 15 82 17L86 34H100'],
      ['trim', 'pair', 'M82 17Q88 28 100 30V45Q84 42 78 31Z'],
      ['seam', 'pair', 'M74 114L67 140'],
      ['drape', 'pair', 'M60 92Q66 108 63 130M76 144Q77 152 80 157'],
      ['zipper', 'single', 'M100 30V171', 1.8],
    ],
  },
} satisfies Record<string, Illustration>;
