import { createCirclePath, createRoundedRectanglePath } from '../svg-paths';

/** Side length of the square view box of an emblem. */
export const EMBLEM_VIEW_BOX_SIZE = 100;

const CENTER = EMBLEM_VIEW_BOX_SIZE / 2;

type Point = readonly [x: number, y: number];

/** Returns the point at `radius` from `center`, `turnFraction` of a turn clockwise from the top. */
export function getPointOnCircle(
  [centerX, centerY]: Point,
  radius: number,
  turnFraction: number,
): Point {
  const angle = 2 * Math.PI * turnFraction;
  return [centerX + radius * Math.sin(angle), centerY - radius * Math.cos(angle)];
}

export function createStarPath(center: Point, radius: number): string {
  const vertexCount = 10;
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    getPointOnCircle(center, index % 2 === 0 ? radius : radius / 2, index / vertexCount).join(' '),
  );
  return `M${vertices.join('L')}Z`;
}

function createScallopedPath(arcCount: number, radius: number, arcRadius: number): string {
  const vertices = Array.from({ length: arcCount + 1 }, (_, index) =>
    getPointOnCircle([CENTER, CENTER], radius, (index + 0.5) / arcCount).join(' '),
  );
  return `M${vertices.join(`A${arcRadius} ${arcRadius} 0 0 1 `)}Z`;
}

export interface EmblemShape {
  outlinePath: string;
  stitchPath: string;
}

export const EMBLEM_SHAPES = {
  circle: {
    outlinePath: createCirclePath(CENTER, CENTER, 46),
    stitchPath: createCirclePath(CENTER, CENTER, 39),
  },
  square: {
    outlinePath: createRoundedRectanglePath(7, 7, 86, 86, 22),
    stitchPath: createRoundedRectanglePath(14, 14, 72, 72, 16),
  },
  scalloped: {
    outlinePath: createScallopedPath(16, 44, 11),
    stitchPath: createCirclePath(CENTER, CENTER, 37.9),
  },
  hexagon: {
    outlinePath:
      'M44 4.5Q50 1 56 4.5L86 22Q92 25.5 92 32V68Q92 74.5 86 78L56 95.5Q50 99 44 95.5L14 78Q8 74.5 8 68V32Q8 25.5 14 22Z',
    stitchPath:
      'M46.5 11Q50 9 53.5 11L81.5 27.5Q85 29.5 85 33.5V66.5Q85 70.5 81.5 72.5L53.5 89Q50 91 46.5 89L18.5 72.5Q15 70.5 15 66.5V33.5Q15 29.5 18.5 27.5Z',
  },
  shield: {
    outlinePath:
      'M50 4Q67 12 86 13Q91 13.5 91 19V50C91 74 73 89 50 97C27 89 9 74 9 50V19Q9 13.5 14 13Q33 12 50 4Z',
    stitchPath:
      'M50 11.5Q66 18.5 84 20V50C84 70 69 82.5 50 89.5C31 82.5 16 70 16 50V20Q34 18.5 50 11.5Z',
  },
  arch: {
    outlinePath: 'M10 44A40 40 0 0 1 90 44V84Q90 94 80 94H20Q10 94 10 84Z',
    stitchPath: 'M17 44A33 33 0 0 1 83 44V82Q83 87 78 87H22Q17 87 17 82Z',
  },
} satisfies Record<string, EmblemShape>;
