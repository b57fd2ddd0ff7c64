import type { Illustration, Layer } from '../illustration';

const TALL_BOOT_SOLE: Layer[] = [
  [
    'darkSole',
    'single',
    'M52 174Q72 174 86 178C108 184 136 184 158 179Q160 183 157 186C134 191 108 191 82 183V191H55Z',
  ],
];

export const TALL_BOOTS = {
  kneeBoot: {
    layers: [
      ['inner', 'single', 'M50 14Q76 5 104 10L102 24H52Z'],
      [
        'fabric',
        'single',
        'M50 14Q78 21 104 10C104 50 96 92 97 126C98 148 118 158 140 163Q158 167 157 180C120 188 96 182 54 176C49 160 58 148 59 134C59 100 46 62 50 14Z',
      ],
      ['seam', 'single', 'M76 18Q76 84 78 138M58 144Q80 146 98 133M56 150Q72 156 75 175'],
      ['stitch', 'single', 'M50 20Q78 27 103 16M79 24Q79 84 81 136'],
      ['trim', 'single', 'M50 30Q78 37 103.5 27L103 35Q78 45 50 38Z'],
      ['brass', 'single', 'M84 30H94V43H84ZM86.5 32.5V40.5H91.5V32.5Z'],
      ['drape', 'single', 'M62 122Q76 129 94 122M64 132Q76 136 92 129'],
      ['sheen', 'single', 'M62 48Q62 80 68 112M104 156Q126 168 150 171'],
      ...TALL_BOOT_SOLE,
    ],
  },
  rainBoot: {
    layers: [
      ['inner', 'single', 'M46 28Q76 18 108 24L106 38H48Z'],
      [
        'fabric',
        'single',
        'M46 28Q78 35 108 24C106 60 100 96 102 124C104 144 120 152 138 156Q159 160 157 180C120 188 96 182 54 176C48 160 55 146 55 132C55 100 47 66 46 28Z',
      ],
      ['trim', 'single', 'M46 28Q78 35 108 24L107.5 33Q78 44 46.5 37Z'],
      [
        'trim',
        'single',
        'M52 165C80 166 100 177 128 173Q132 162 142 157Q159 162 157 180C120 188 96 182 54 176Z',
      ],
      ['seam', 'single', 'M58 40L66 72L73 40M55 138Q72 146 74 167M102 126Q88 142 90 170'],
      ['strap', 'single', 'M52 50Q66 53 80 51'],
      ['steel', 'single', 'M62 46H71V57H62ZM64 48V55H69V48Z'],
      ['highlight', 'single', 'M92 44L99 42C97 72 92 98 94 124Q88 110 89 90Z'],
      ['sheen', 'single', 'M106 148Q116 158 130 161'],
      ...TALL_BOOT_SOLE,
    ],
  },
  cowboyBoot: {
    layers: [
      ['inner', 'single', 'M48 20Q76 12 104 18L100 44H52Z'],
      ['darkSole', 'single', 'M51 165L84 172L81 189H60Z'],
      [
        'darkSole',
        'single',
        'M52 164L120 178L168 172Q168 178 163 180Q140 190 118 189C100 188 94 178 80 175Z',
      ],
      [
        'fabric',
        'single',
        'M45 22Q62 14 76 36Q88 12 107 19C103 54 97 90 99 122L80 150L56 134C56 96 48 60 45 22Z',
      ],
      [
        'panel',
        'single',
        'M56 128Q70 138 80 132Q90 126 92 114Q96 108 99 116C102 142 122 158 146 164Q160 167 168 167Q169 173 162 176Q140 185 118 184C100 183 94 173 80 170L52 166C48 152 54 140 56 128Z',
      ],
      ['seam', 'single', 'M76 36L78 132M78 134L79 169'],
      [
        'piping',
        'single',
        'M70 112C58 92 72 76 58 50C54 70 70 78 70 112M84 110C95 90 82 74 96 48C100 68 83 78 84 110M48 28Q62 21 76 44Q89 19 105 25',
        1.1,
      ],
      ['stitch', 'single', 'M120 166Q132 164 146 171M116 170Q130 168 142 175'],
      ['drape', 'single', 'M106 141Q98 146 96 154'],
      ['sheen', 'single', 'M104 152Q120 166 152 169'],
    ],
  },
} satisfies Record<string, Illustration>;
