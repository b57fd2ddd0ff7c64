import { createCirclePath } from '../../components/svg-paths';
import type { GuideGarment } from '../../domain/guides/guide';
import type { GuideTopic } from '../../domain/guides/guide-topics';

export const SCENE_WIDTH = 190;
export const SCENE_HEIGHT = 140;

type PositionedGarment = readonly [
  garment: GuideGarment,
  x: number,
  y: number,
  size: number,
  rotationDegrees?: number,
];

interface TopicScene {
  /** A line drawing behind the garments. */
  backgroundPath: string;
  /** In paint order. */
  garments: readonly PositionedGarment[];
}

export const TOPIC_SCENES: Record<GuideTopic, TopicScene> = {
  capsules: {
    // A clothes rail with three hooks.
    backgroundPath:
      'M8 140V26Q8 18 16 18H170Q178 18 178 26V140M48 40V17a3 3 0 0 0-6 0M95 40V17a3 3 0 0 0-6 0M140 40V17a3 3 0 0 0-6 0',
    garments: [
      [['shirt', 'lightBlue'], 8, 24, 80],
      [['sweater', 'cream', 'striped', 'navy'], 102, 22, 76],
      [['trench', 'beige'], 43, 24, 104],
    ],
  },
  colors: {
    // Concentric arcs.
    backgroundPath: 'M6 140V104a88 88 0 0 1 176 0V140M16 140V104a78 78 0 0 1 156 0V140',
    garments: [
      [['tshirt', 'burgundy'], 4, 54, 76, -30],
      [['tshirt', 'orange'], 28, 34, 80, -14],
      [['tshirt', 'navy'], 108, 54, 76, 30],
      [['tshirt', 'teal'], 80, 34, 80, 14],
      [['tshirt', 'yellow'], 51, 40, 86],
    ],
  },
  style: {
    // A standing mirror.
    backgroundPath: 'M62 140V48a38 38 0 0 1 76 0V140M158 24v14M151 31h14M170 46v8M166 50h8',
    garments: [
      [['wideLegPants', 'cream'], 61, 60, 78],
      [['sweater', 'green'], 68, 16, 64],
      [['tote', 'tan'], 6, 62, 56, -6],
      [['loafer', 'brown'], 130, 86, 52],
    ],
  },
  care: {
    // A threaded needle.
    backgroundPath:
      'M150 104L171 42q3-7 5-6t-1 8ZM173 41C150 0 120 34 96 18S30 6 22 36s24 30 20 10',
    garments: [
      [['cableKnit', 'burgundy'], 48, 22, 104],
      [['chelseaBoot', 'brown'], 4, 70, 64],
    ],
  },
  laundry: {
    // A clothesline and soap bubbles.
    backgroundPath:
      'M0 22Q95 54 190 22' +
      createCirclePath(30, 112, 9) +
      createCirclePath(48, 124, 4) +
      createCirclePath(156, 116, 6) +
      createCirclePath(172, 106, 3.5),
    garments: [
      [['tshirt', 'white'], 2, 19, 72, 10],
      [['shortSleeveShirt', 'pink'], 118, 19, 70, -10],
      [['jeans', 'blue'], 47, 30, 96],
    ],
  },
  storage: {
    // An open closet with a rail and a shelf.
    backgroundPath:
      'M12 140V20q0-6 6-6H170q6 0 6 6V140M108 14V140M12 26H108M60 44V25a3 3 0 0 0-6 0M108 72H176M108 126H176',
    garments: [
      [['woolCoat', 'navy'], 10, 31, 100],
      [['handbag', 'tan'], 114, 22, 56],
      [['sneaker', 'white'], 114, 84, 56],
    ],
  },
  seasons: {
    // A sun and a snowflake.
    backgroundPath:
      createCirclePath(34, 30, 8) +
      'M34 13v4M34 43v4M17 30h4M47 30h4M22 18l3 3M43 39l3 3M22 42l3-3M43 21l3-3' +
      'M166 12v28M154 19l24 14M154 33l24-14M162 14l4 4 4-4M162 38l4-4 4 4',
    garments: [
      [['shortSleeveShirt', 'yellow'], 8, 48, 84, -8],
      [['pufferJacket', 'olive'], 74, 30, 100, 6],
    ],
  },
  packing: {
    // A paper plane and its flight path.
    backgroundPath:
      'M178 12l-26 10 9 4 2 9 4-6 6 3ZM178 12l-17 14M152 34q-6 5-14 7M130 42q-7 0-14-3M72 24q-7-2-14-1M50 25q-7 2-12 6M32 37q-4 5-6 11',
    garments: [
      [['suitcase', 'teal'], 40, 18, 112],
      [['backpack', 'yellow'], 6, 64, 66, -6],
      [['duffelBag', 'tan'], 106, 68, 76],
    ],
  },
};
