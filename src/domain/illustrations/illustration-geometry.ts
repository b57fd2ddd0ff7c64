import { svgPathBbox } from 'svg-path-bbox';

import { memoizeByReference } from '../wardrobe/memoize-by-reference';
import type { BoundingBox, Illustration, Layer, LayerRole } from './illustration';
import { LAYER_STYLES } from './layer-styles';
import { applySymmetry, createCirclesPath, createTaperedPath } from './path-geometry';

/** A layer whose `path` is final SVG path data. */
export interface CompiledLayer {
  role: LayerRole;
  path: string;
  width: number;
}

function compileLayer([role, symmetry, sourcePath, widthOverride]: Layer): CompiledLayer {
  const { kind, defaultWidth = 1 } = LAYER_STYLES[role];
  const width = widthOverride ?? defaultWidth;
  let path = sourcePath;
  if (kind === 'taper') path = createTaperedPath(sourcePath, width);
  if (kind === 'circles') path = createCirclesPath(sourcePath, width);
  return { role, path: applySymmetry(path, symmetry), width };
}

/**
 * Layers of kind `outlinedArea` are never merged: each must cover the outline of the one below it.
 */
function canMergeLayers(first: CompiledLayer, second: CompiledLayer): boolean {
  return (
    first.role === second.role &&
    first.width === second.width &&
    LAYER_STYLES[first.role].kind !== 'outlinedArea'
  );
}

/** Expands symmetry, and merges adjacent layers of the same style into one path. */
export const compileLayers = memoizeByReference((illustration: Illustration): CompiledLayer[] => {
  const compiledLayers: CompiledLayer[] = [];
  for (const layer of illustration.layers.map(compileLayer)) {
    const previousLayer = compiledLayers.at(-1);
    if (previousLayer && canMergeLayers(previousLayer, layer)) {
      previousLayer.path += layer.path;
    } else {
      compiledLayers.push(layer);
    }
  }
  return compiledLayers;
});

/** Returns the extent of the paths of `illustration`, without line widths and the drop shadow. */
export const getBoundingBox = memoizeByReference((illustration: Illustration): BoundingBox => {
  const paths = compileLayers(illustration).map((layer) => layer.path);
  const [left, top, right, bottom] = svgPathBbox(paths.join(''));
  return { x: left, y: top, width: right - left, height: bottom - top };
});
