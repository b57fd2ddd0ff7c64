/** Width and height of the square coordinate system of every illustration. */
export const VIEW_BOX_SIZE = 200;

/** Roles whose path is a closed shape. */
type AreaRole =
  | 'fabric' // First color and the pattern.
  | 'trim' // Second color of a solid item, otherwise the first color. Never patterned.
  | 'panel' // Second color of a solid item, otherwise identical to `fabric`.
  | 'contrast' // Second color, or a derived color that contrasts with the first.
  | 'inner' // Inside of the garment: the first color, darkened.
  | 'shade' // Translucent shadow without an outline.
  | 'highlight' // Translucent white without an outline.
  | 'brass'
  | 'steel'
  | 'leather'
  | 'lens'
  | 'glass'
  | 'corkSole' // Also jute, wood and fur trim.
  | 'lightSole' // Also any other area that is always off-white.
  | 'darkSole';

/** Roles whose path is a center line. `width` is the line width. */
type LineRole =
  | 'seam'
  | 'stitch'
  | 'denimStitch' // Copper thread on blue fabric, otherwise identical to `stitch`.
  | 'fold' // Faint hairline.
  | 'drape' // Soft shadow that tapers at both ends. Each subpath is one curve.
  | 'sheen' // Like `drape`, in white.
  | 'glint' // A bright `sheen` on polished metal. It keeps thin black shapes visible.
  | 'rib' // Hatching across the line.
  | 'zipper'
  | 'piping' // Plain line in the `contrast` color.
  | 'strap' // Outlined band in the `trim` color.
  | 'cord' // Outlined off-white lace or drawstring.
  | 'chain'; // Outlined brass wire.

/** Roles that draw a circle at each vertex of the path. `width` is the diameter. */
type PointRole = 'button' | 'stud' | 'pearl';

export type LayerRole = AreaRole | LineRole | PointRole;

/**
 * How a path is reflected in the vertical center line, x = 100:
 * - `single`: not reflected.
 * - `pair`: drawn twice, as for sleeves.
 * - `half`: the path starts and ends on the center line, and is joined to its reflection as one
 *   closed outline.
 */
export type Symmetry = 'single' | 'pair' | 'half';

/** `path` is SVG path data. `width` overrides the default of a line or point role. */
export type Layer = readonly [role: LayerRole, symmetry: Symmetry, path: string, width?: number];

export interface Illustration {
  /** In paint order, back to front. */
  layers: readonly Layer[];
  /** Draws the `striped` pattern as fine vertical stripes, as on woven shirts and tailoring. */
  hasVerticalStripes?: boolean;
}

/** A rectangle in view box units. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}
