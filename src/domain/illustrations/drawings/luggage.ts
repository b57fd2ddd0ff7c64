import type { Illustration } from '../illustration';

export const LUGGAGE = {
  backpack: {
    layers: [
      ['strap', 'single', 'M86 34C84 8 116 8 114 34', 4],
      ['strap', 'pair', 'M62 52C30 80 28 130 44 166', 8],
      ['trim', 'pair', 'M48 118H36Q32 144 37 168Q40 174 50 174Z'],
      ['fabric', 'half', 'M100 28C62 28 48 50 47 84L44 168Q44 184 62 184H100'],
      ['zipper', 'single', 'M54 116L55 84C56 54 68 37 100 37C132 37 144 54 145 84L146 116'],
      ['trim', 'half', 'M100 170H44Q44 184 62 184H100'],
      ['sheen', 'single', 'M72 56Q64 78 66 100', 6],
      ['panel', 'half', 'M100 108H72Q63 108 63 118V156Q63 165 72 165H100'],
      ['zipper', 'single', 'M67 122H133'],
      ['stitch', 'single', 'M67 128V155Q67 161 73 161H127Q133 161 133 155V128'],
      ['leather', 'single', 'M100 62L112 74L100 86L88 74ZM121 122H126L127 138H120Z'],
      ['chain', 'single', 'M97 70V78M103 70V78', 1],
    ],
  },
  briefcase: {
    layers: [
      ['strap', 'single', 'M78 66C74 26 126 26 122 66', 6],
      ['fabric', 'half', 'M100 62H30Q20 62 20 72V154Q20 164 30 164H100'],
      ['zipper', 'single', 'M26 69H174'],
      ['seam', 'single', 'M20 92H180'],
      ['stitch', 'single', 'M20 96H180M40 159H160'],
      ['sheen', 'single', 'M36 116Q100 108 164 116', 6],
      ['trim', 'pair', 'M20 142Q40 144 42 164H30Q20 164 20 154Z'],
      ['trim', 'pair', 'M72 66H84V84L78 90L72 84Z'],
      ['brass', 'pair', 'M72 58H84V68H72ZM74.5 60.5V65.5H81.5V60.5Z'],
      ['brass', 'single', 'M92 100H108V108H92Z'],
      ['stud', 'pair', 'M78 81'],
    ],
  },
  messengerBag: {
    layers: [
      ['strap', 'single', 'M32 92C30 -2 170 -2 168 92', 7],
      ['fabric', 'half', 'M100 82H36Q28 82 28 90V164Q28 176 40 176H100'],
      ['shade', 'half', 'M100 120H28V140Q30 152 46 152H100'],
      ['fabric', 'half', 'M100 80H35Q26 80 26 89V132Q26 147 42 147H100'],
      ['stitch', 'single', 'M31 86V131Q31 142 43 142H157Q169 142 169 131V86M36 170H164'],
      ['sheen', 'single', 'M42 96Q100 88 158 96', 6],
      ['trim', 'pair', 'M58 112H70V162L64 168L58 162Z'],
      ['brass', 'pair', 'M55 136H73V151H55ZM58 139V148H70V139Z'],
      ['stud', 'pair', 'M64 119'],
    ],
  },
  duffelBag: {
    layers: [
      ['strap', 'single', 'M78 76C74 28 130 28 126 76', 4.4],
      ['fabric', 'half', 'M100 68Q60 68 36 74C14 82 10 124 16 146Q20 160 38 160H100'],
      ['panel', 'pair', 'M36 74C14 82 10 124 16 146Q20 160 38 160C28 134 28 98 36 74Z'],
      ['zipper', 'single', 'M38 79Q100 70 162 79'],
      ['sheen', 'single', 'M42 96Q100 86 158 96', 6],
      ['drape', 'pair', 'M40 146Q50 151 62 150', 4],
      ['seam', 'single', 'M76 112H124V146H76Z'],
      ['zipper', 'single', 'M81 119H119'],
      ['trim', 'pair', 'M65 88H75V160H65Z'],
      ['strap', 'single', 'M70 88C64 24 136 24 130 88', 5],
      ['brass', 'pair', 'M63 83H77V93H63ZM65.5 85.5V90.5H74.5V85.5Z'],
      ['stitch', 'pair', 'M70 98V158'],
    ],
  },
  suitcase: {
    layers: [
      ['steel', 'pair', 'M80 16H85V56H80Z'],
      ['darkSole', 'single', 'M79 10H121Q124 10 124 14V19H76V14Q76 10 79 10Z'],
      ['darkSole', 'pair', 'M60 184a7 7 0 1 0 14 0a7 7 0 1 0-14 0'],
      ['fabric', 'half', 'M100 52H66Q50 52 50 68V164Q50 180 66 180H100'],
      [
        'shade',
        'pair',
        'M66 78a2 2 0 0 1 4 0V154a2 2 0 0 1-4 0ZM79 70a2 2 0 0 1 4 0V162a2 2 0 0 1-4 0ZM92 70a2 2 0 0 1 4 0V162a2 2 0 0 1-4 0Z',
      ],
      [
        'trim',
        'pair',
        'M50 72V68Q50 52 66 52H70Q68 70 50 72ZM50 160Q68 162 70 180H66Q50 180 50 164Z',
      ],
      ['strap', 'single', 'M151 100Q157 100 157 106V126Q157 132 151 132', 3.4],
    ],
  },
} satisfies Record<string, Illustration>;
