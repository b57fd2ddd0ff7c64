import svgpath from 'svgpath';

import { VIEW_BOX_SIZE, type Symmetry } from './illustration';

type Point = readonly [x: number, y: number];

/** A line (no control point), or a quadratic or cubic Bézier curve. */
interface Segment {
  start: Point;
  controlPoints: Point[];
  end: Point;
}

type Subpath = Segment[];

const COMMANDS_BY_CONTROL_POINT_COUNT = ['L', 'Q', 'C'];

function parseSubpaths(path: string): Subpath[] {
  const subpaths: Subpath[] = [];
  let origin: Point = [0, 0];
  const normalizedPath = svgpath(path).abs().unarc().unshort();
  normalizedPath.iterate((command, _index, x, y) => {
    const addSegment = (end: Point, ...controlPoints: Point[]): void => {
      subpaths.at(-1)?.push({ start: [x, y], controlPoints, end });
    };
    switch (command[0]) {
      case 'M':
        origin = [command[1], command[2]];
        subpaths.push([]);
        break;
      case 'H':
        return addSegment([command[1], y]);
      case 'V':
        return addSegment([x, command[1]]);
      case 'L':
        return addSegment([command[1], command[2]]);
      case 'Q':
        return addSegment([command[3], command[4]], [command[1], command[2]]);
      case 'C':
        return addSegment(
          [command[5], command[6]],
          [command[1], command[2]],
          [command[3], command[4]],
        );
      case 'Z':
        return addSegment(origin);
    }
  });
  return subpaths;
}

function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function formatSubpath(subpath: Subpath): string {
  const commands = subpath.map(({ start, controlPoints, end }, index) => {
    const moveCommand = index === 0 ? `M${formatPoint(start)}` : '';
    const coordinates = [...controlPoints, end].map(formatPoint).join(' ');
    return `${moveCommand}${COMMANDS_BY_CONTROL_POINT_COUNT[controlPoints.length]}${coordinates}`;
  });
  return commands.join('');
}

function reflectPoint([x, y]: Point): Point {
  return [VIEW_BOX_SIZE - x, y];
}

/** Also reverses `subpath`, so that the reflection keeps the winding direction of the original. */
function reflectSubpath(subpath: Subpath): Subpath {
  return subpath
    .map(({ start, controlPoints, end }) => ({
      start: reflectPoint(end),
      controlPoints: controlPoints.map(reflectPoint).reverse(),
      end: reflectPoint(start),
    }))
    .reverse();
}

export function applySymmetry(path: string, symmetry: Symmetry): string {
  switch (symmetry) {
    case 'single':
      return path;
    case 'pair':
      return path + parseSubpaths(path).map(reflectSubpath).map(formatSubpath).join('');
    case 'half':
      return parseSubpaths(path)
        .map((subpath) => `${formatSubpath([...subpath, ...reflectSubpath(subpath)])}Z`)
        .join('');
  }
}

/** Moves the middle of a segment sideways by about `distance`, keeping both ends fixed. */
function bendSegment({ start, controlPoints, end }: Segment, distance: number): Segment {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  // A quadratic curve moves half as far as its control point.
  const scale = (2 * distance) / Math.hypot(deltaX, deltaY);
  const midpoint: Point = [start[0] + deltaX / 2, start[1] + deltaY / 2];
  const points = controlPoints.length > 0 ? controlPoints : [midpoint];
  return {
    start,
    controlPoints: points.map(([x, y]) => [x - deltaY * scale, y + deltaX * scale]),
    end,
  };
}

/** Converts each segment of `path` to a closed shape that is `width` wide and pointed at both ends. */
export function createTaperedPath(path: string, width: number): string {
  const outlines = parseSubpaths(path)
    .flat()
    .map((segment) => {
      const reversedSegment = {
        start: segment.end,
        controlPoints: [...segment.controlPoints].reverse(),
        end: segment.start,
      };
      return [bendSegment(segment, width / 2), bendSegment(reversedSegment, width / 2)];
    });
  return outlines.map(formatSubpath).join('');
}

/** Returns one circle for each vertex of `path`, which must consist of move and line commands. */
export function createCirclesPath(path: string, diameter: number): string {
  const centers: Point[] = [];
  svgpath(path)
    .abs()
    .iterate((command, _index, x, y) => {
      if (command[0] === 'M' || command[0] === 'L') centers.push([command[1], command[2]]);
      if (command[0] === 'H') centers.push([command[1], y]);
      if (command[0] === 'V') centers.push([x, command[1]]);
    });
  const radius = diameter / 2;
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .map(([x, y]) => `M${formatPoint([x - radius, y])}${arc} ${diameter} 0${arc} ${-diameter} 0`)
    .join('');
}
