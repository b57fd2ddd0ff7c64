import type { Illustration } from '../illustration';

export const JEWELRY = {
  watch: {
    layers: [
      ['fabric', 'half', 'M100 12H88Q83 12 83 18L81 70V130L84 176Q88 189 100 190'],
      ['stitch', 'pair', 'M86.5 16L85 62M85 138L87.5 175Q90 184 100 186'],
      ['button', 'single', 'M100 150V160V170', 3],
      ['trim', 'single', 'M81 30H119V38H81Z'],
      ['trim', 'pair', 'M77 60H82V140H77Q72 100 77 60Z'],
      ['trim', 'single', 'M132 95H141V105H132Z'],
      ['trim', 'single', 'M65 100a35 35 0 1 0 70 0a35 35 0 1 0-70 0'],
      ['lightSole', 'single', 'M70 100a30 30 0 1 0 60 0a30 30 0 1 0-60 0'],
      [
        'chain',
        'pair',
        'M100 74V79M100 121V126M74 100H79M87 77.5L88.5 80M77.5 87L80 88.5M77.5 113L80 111.5M87 122.5L88.5 120',
        0.8,
      ],
      ['darkSole', 'single', 'M99 102L85 90L101 98L119 84L101 102Z'],
      ['stud', 'single', 'M100 100', 4],
    ],
  },
  necklace: {
    layers: [
      ['strap', 'pair', 'M100 20C66 14 42 30 44 60C46 92 78 116 100 134', 2.4],
      ['pearl', 'pair', 'M80 19.5L64 24L51 35L44.5 50L45 66L51 82L61 97L73 110L86 122', 6.5],
      ['trim', 'single', 'M93 17H107Q110 20 107 24H93Q90 20 93 17ZM96 130H104L102.5 144H97.5Z'],
      ['fabric', 'half', 'M100 140C94 150 82 158 82 170C82 181 91 187 100 187'],
      ['glint', 'single', 'M96 150Q82 164 87 177'],
      ['pearl', 'single', 'M100 170', 17],
    ],
  },
  earrings: {
    layers: [
      ['strap', 'pair', 'M56 72V52C56 34 36 34 36 52', 2],
      [
        'fabric',
        'pair',
        'M16 116a40 44 0 1 0 80 0a40 44 0 1 0-80 0ZM25 112a31 34 0 1 1 62 0a31 34 0 1 1-62 0Z',
      ],
      ['drape', 'pair', 'M26 140C42 162 72 162 88 138', 4],
      ['highlight', 'pair', 'M20 112C20 138 38 152 56 152C40 148 25 136 20 112Z'],
      ['glint', 'pair', 'M21 108Q19 146 54 154M72 80Q90 90 91 114'],
      ['pearl', 'pair', 'M56 72', 15],
    ],
  },
  bracelet: {
    layers: [
      ['strap', 'single', 'M28 112A72 46-14 1 0 168 78A72 46-14 1 0 28 112', 6],
      ['strap', 'single', 'M28 80A74 46 12 1 0 172 110A74 46 12 1 0 28 80', 4],
      [
        'fabric',
        'single',
        'M26 98a74 50 0 1 0 148 0a74 50 0 1 0-148 0ZM33 94a67 40 0 1 1 134 0a67 40 0 1 1-134 0Z',
      ],
      ['drape', 'single', 'M52 131Q100 156 148 131', 3],
      ['highlight', 'single', 'M36 114Q54 140 100 139Q58 134 36 114Z'],
      ['glint', 'single', 'M40 118Q60 140 98 141M118 139Q148 134 162 116M104 51Q130 51 150 63'],
      ['strap', 'single', 'M96 150a4 6 0 1 0 8 0a4 6 0 1 0-8 0', 2],
      ['trim', 'half', 'M100 159C92 148 76 162 100 178'],
    ],
  },
  ring: {
    layers: [
      [
        'fabric',
        'single',
        'M50 124a50 50 0 1 0 100 0a50 50 0 1 0-100 0ZM60 126a40 40 0 1 1 80 0a40 40 0 1 1-80 0Z',
      ],
      ['highlight', 'single', 'M54 122C54 98 70 82 90 79C72 88 60 100 54 122Z'],
      ['drape', 'single', 'M112 168C134 162 148 142 146 118', 3],
      ['glint', 'single', 'M55 130Q53 94 84 82M92 169Q128 173 142 142'],
      ['trim', 'half', 'M100 58H80L90 80H100'],
      ['glass', 'half', 'M100 26H84L72 42L100 72'],
      ['glass', 'single', 'M72 42H128L100 72ZM100 26L88 42L100 72L112 42Z'],
      ['strap', 'pair', 'M89 74L75 44', 2.6],
    ],
  },
} satisfies Record<string, Illustration>;
