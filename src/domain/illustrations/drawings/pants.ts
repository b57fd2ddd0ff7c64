import type { Illustration } from '../illustration';

export const PANTS = {
  jeans: {
    layers: [
      [
        'fabric',
        'single',
        'M66 22H134Q141 48 140 76L136 190H108L100 76L92 190H64L60 76Q59 48 66 22Z',
      ],
      ['fabric', 'single', 'M67 12Q100 16 133 12L134.5 23Q100 27 65.5 23Z'],
      ['seam', 'single', 'M100 25V76'],
      ['stitch', 'single', 'M108 26V54Q108 61 100 63'],
      ['seam', 'pair', 'M83 25Q81 42 62.5 43'],
      ['stitch', 'pair', 'M86 25Q84 45 62 46'],
      ['stitch', 'pair', 'M64 185H92'],
      ['seam', 'pair', 'M78 13V26'],
      ['brass', 'single', 'M100.5 19.5a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0-4.4 0'],
      ['fold', 'pair', 'M70 64L90 70M71 74L88 77'],
    ],
  },
  trousers: {
    layers: [
      [
        'fabric',
        'single',
        'M71 22H129Q137 46 139 76L148 190H106L100 78L94 190H52L61 76Q63 46 71 22Z',
      ],
      ['fabric', 'single', 'M72 11H128L129.5 23H70.5Z'],
      ['seam', 'single', 'M100 23V78'],
      ['stitch', 'single', 'M107 24V54Q107 60 100 62'],
      ['seam', 'pair', 'M77 23L65 50'],
      ['fold', 'pair', 'M85 24L74 188M91 24L89 52'],
      ['button', 'single', 'M104 17'],
    ],
  },
} satisfies Record<string, Illustration>;
