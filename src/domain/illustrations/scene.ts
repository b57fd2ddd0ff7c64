import type { ColorKey } from '../colors/palette';
import type { Pattern } from '../items/item-attributes';
import { VIEW_BOX_SIZE, type Illustration } from './illustration';
import { compileLayers, type CompiledLayer } from './illustration-geometry';
import { FULL_DETAIL_SIZE, LAYER_STYLES, MEDIUM_DETAIL_SIZE } from './layer-styles';
import { getColorScheme, type ColorScheme, type PatternColors } from './materials';
import { getPatternTile, type PatternTile } from './pattern-tiles';

/** The attributes of one SVG path. */
export interface Shape {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'butt';
  transform?: string;
}

export type FabricPaint =
  | { type: 'gradient'; stops: { offset: number; stopColor: string }[] }
  | { type: 'pattern'; size: number; shapes: Shape[] };

/** Paths to draw with round caps and joins, and the paint that they reference as `paintId`. */
interface Scene {
  /** Null for a solid fabric below MEDIUM_DETAIL_SIZE, where a gradient is not visible. */
  fabricPaint: FabricPaint | null;
  shapes: Shape[];
}

interface SceneOptions {
  colors: readonly ColorKey[];
  pattern: Pattern;
  /** Rendered size in points, which selects the level of detail. Full detail when absent. */
  size?: number;
  /** The id under which the renderer defines `fabricPaint`. */
  paintId: string;
}

interface PaintContext {
  materials: ColorScheme['materials'];
  /** Null when the scene has no `fabricPaint`. */
  paintId: string | null;
  outlineWidth: number;
}

const SHADOW_COLOR = '#1b140c';

/** Concentric translucent strokes approximate a blur, which would need an SVG filter. */
const DROP_SHADOW_STEPS = [
  { strokeWidth: 7, strokeOpacity: 0.018, transform: 'translate(0 3)' },
  { strokeWidth: 4.4, strokeOpacity: 0.028, transform: 'translate(0 2.2)' },
];
const CONTACT_SHADOW = { strokeWidth: 2.4, strokeOpacity: 0.07, transform: 'translate(0 1)' };

/** Returns a width in view box units that keeps outlines visible at `size` points. */
function getOutlineWidth(size: number): number {
  return Math.max(0.85, 100 / Math.max(size, 28));
}

function isOutlinedArea(layer: CompiledLayer): boolean {
  return LAYER_STYLES[layer.role].kind === 'outlinedArea';
}

function createShadowShape(path: string, attributes: Partial<Shape>): Shape {
  return { d: path, fill: 'none', stroke: SHADOW_COLOR, ...attributes };
}

function createLayerShapes({ role, path, width }: CompiledLayer, context: PaintContext): Shape[] {
  const { materials, paintId, outlineWidth } = context;
  const { kind, material: materialName, opacity = 1, dashArray } = LAYER_STYLES[role];
  const { color, outlineColor, usesFabricPaint } = materials[materialName];
  const line: Shape = {
    d: path,
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeOpacity: opacity,
    ...(dashArray && { strokeDasharray: dashArray, strokeLinecap: 'butt' }),
  };
  switch (kind) {
    case 'outlinedArea': {
      const fill = usesFabricPaint && paintId !== null ? `url(#${paintId})` : color;
      return [{ d: path, fill, stroke: outlineColor, strokeWidth: outlineWidth }];
    }
    case 'circles':
      return [{ d: path, fill: color, stroke: outlineColor, strokeWidth: 0.7 }];
    case 'tint':
    case 'taper':
      return [{ d: path, fill: color, fillOpacity: opacity }];
    case 'hairline':
      return [{ ...line, stroke: outlineColor, strokeWidth: width * outlineWidth }];
    case 'line':
      return [line];
    case 'band':
      return [
        { d: path, fill: 'none', stroke: outlineColor, strokeWidth: width + 2 * outlineWidth },
        line,
      ];
  }
}

function createPatternPaint({ size, motifs }: PatternTile, colors: PatternColors): FabricPaint {
  const background = { d: `M-1 -1H${size + 1}V${size + 1}H-1Z`, fill: colors.background };
  const motifShapes = motifs.map(({ path, color, opacity = 1 }) => ({
    d: path,
    fill: colors[color],
    fillOpacity: opacity,
  }));
  return { type: 'pattern', size, shapes: [background, ...motifShapes] };
}

function createGradientPaint(colors: readonly string[]): FabricPaint {
  const stops = colors.map((stopColor, index) => ({
    offset: index / (colors.length - 1),
    stopColor,
  }));
  return { type: 'gradient', stops };
}

export function buildScene(illustration: Illustration, options: SceneOptions): Scene {
  const { colors, pattern, paintId, size = VIEW_BOX_SIZE } = options;
  const tile = getPatternTile(pattern, illustration.hasVerticalStripes);
  const { materials, fabricGradient, patternColors } = getColorScheme(colors, tile === null);
  const solidPaint = size >= MEDIUM_DETAIL_SIZE ? createGradientPaint(fabricGradient) : null;
  const fabricPaint = tile ? createPatternPaint(tile, patternColors) : solidPaint;
  const context = {
    materials,
    paintId: fabricPaint ? paintId : null,
    outlineWidth: getOutlineWidth(size),
  };
  const layers = compileLayers(illustration).filter(
    (layer) => size >= (LAYER_STYLES[layer.role].minSize ?? 0),
  );

  const shapes: Shape[] = [];
  if (size >= MEDIUM_DETAIL_SIZE) {
    const silhouettePath = layers
      .filter(isOutlinedArea)
      .map((layer) => layer.path)
      .join('');
    shapes.push(...DROP_SHADOW_STEPS.map((step) => createShadowShape(silhouettePath, step)));
  }
  for (const layer of layers) {
    if (size >= FULL_DETAIL_SIZE && isOutlinedArea(layer)) {
      shapes.push(createShadowShape(layer.path, CONTACT_SHADOW));
    }
    shapes.push(...createLayerShapes(layer, context));
  }
  return { fabricPaint, shapes };
}
