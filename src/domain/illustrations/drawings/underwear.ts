import type { Illustration } from '../illustration';

export const UNDERWEAR = {
  socks: {
    layers: [
      [
        'fabric',
        'single',
        'M94 22H136L135 92Q136 102 146 110L178 134C192 148 176 168 158 158L106 128C90 118 94 104 95 90Z',
      ],
      [
        'trim',
        'single',
        'M94 18H136V38H94ZM168 126.5L178 134C192 148 176 168 158 158L150 153.5Q152 136 168 126.5Z',
      ],
      ['rib', 'single', 'M96 28H135', 17],
      [
        'fabric',
        'single',
        'M38 40H82L81 112Q82 122 92 130L126 156C140 170 124 190 105 180L50 148C34 138 38 124 39 110Z',
      ],
      [
        'trim',
        'single',
        'M38 36H82V57H38ZM115 147.5L126 156C140 170 124 190 105 180L97 175.5Q99 157 115 147.5ZM38.5 116Q62 124 60 154L50 148C36 139 37 128 38.5 116Z',
      ],
      ['rib', 'single', 'M40 46.5H81', 18],
      ['piping', 'single', 'M40 65H80.5M40 72H80.5M96 46H134.5M96 53H134.5', 2.6],
      ['drape', 'single', 'M80 116Q72 120 68 128M134 96Q126 100 122 108'],
    ],
  },
  tights: {
    layers: [
      [
        'fabric',
        'half',
        'M100 18H78Q70 36 71 54C72 78 78 94 78 110C75 128 81 150 82 168C80 176 70 182 69 187Q72 192 81 188Q93 182 92 174L90 166C91 146 95 130 93 110Q98 82 100 58',
      ],
      ['trim', 'half', 'M100 11Q88 11 79 9L77.5 19Q88 22 100 22'],
      ['seam', 'single', 'M100 22V58'],
      ['stitch', 'pair', 'M71 56Q84 64 99 64'],
      ['sheen', 'pair', 'M84 38Q82 72 86 104M85 116Q84 136 87 160'],
      ['seam', 'pair', 'M74 180Q80 182 81 188'],
    ],
  },
  bra: {
    layers: [
      ['strap', 'pair', 'M48 92L54 40Q57 32 60 42L68 112', 3.4],
      ['inner', 'half', 'M100 116H22V130H100'],
      ['fabric', 'half', 'M100 118L44 98Q30 110 14 112V130Q60 146 100 136'],
      ['fabric', 'pair', 'M48 82C66 88 90 102 97 122C94 142 62 146 46 132C34 120 38 98 48 82Z'],
      ['stitch', 'pair', 'M47 87C64 93 86 106 94 124'],
      ['fold', 'pair', 'M41 112Q66 108 92 130'],
      ['drape', 'pair', 'M46 124Q64 142 88 133', 4],
      ['brass', 'pair', 'M48 64H54.5V68H48Z'],
      ['pearl', 'single', 'M100 126', 4],
    ],
  },
  briefs: {
    layers: [
      ['inner', 'half', 'M100 58Q60 58 30 54L26 82C40 116 66 140 88 146H100'],
      ['fabric', 'half', 'M100 72Q60 72 29 62L25 82C58 88 80 116 86 147Q92 150 100 150'],
      ['trim', 'half', 'M100 66Q60 66 30 54L28 65Q60 77 100 77'],
      ['stitch', 'pair', 'M26 78C60 84 84 114 90 148'],
      ['seam', 'single', 'M82 132Q100 127 118 132'],
      ['drape', 'pair', 'M56 82Q74 94 84 112'],
    ],
  },
  boxers: {
    hasVerticalStripes: true,
    layers: [
      ['inner', 'half', 'M100 44Q72 44 50 46L54 58H100'],
      ['fabric', 'half', 'M100 58H49Q36 100 30 146Q58 158 90 156Q96 138 100 120'],
      ['trim', 'half', 'M100 51Q72 51 50 46L48 60Q72 65 100 65'],
      ['rib', 'pair', 'M51 53.5Q72 58 100 58', 11],
      ['seam', 'single', 'M100 65V120M108 65V102Q108 108 100 110'],
      ['stitch', 'pair', 'M31 141Q58 153 91 151'],
      ['drape', 'pair', 'M62 65Q58 80 57 98M80 67Q78 78 78 88M96 120Q84 118 72 108'],
      ['pearl', 'single', 'M104 84'],
    ],
  },
} satisfies Record<string, Illustration>;
