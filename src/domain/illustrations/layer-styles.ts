import type { LayerRole } from './illustration';
import type { MaterialName } from './materials';

/** The smallest rendered sizes, in points, that show seams and that show stitches. */
export const MEDIUM_DETAIL_SIZE = 40;
export const FULL_DETAIL_SIZE = 80;

interface LayerStyle {
  /**
   * - `outlinedArea`: outlined area that casts a shadow.
   * - `tint`: area without an outline.
   * - `taper`: line converted to a pointed `tint`.
   * - `circles`: outlined circle at each vertex.
   * - `hairline`: line in the material's outline color, widened at small sizes.
   * - `line`: line in the material's color.
   * - `band`: outlined `line`.
   */
  kind: 'outlinedArea' | 'tint' | 'taper' | 'circles' | 'hairline' | 'line' | 'band';
  material: MaterialName;
  defaultWidth?: number;
  opacity?: number;
  dashArray?: string;
  /** The layer is omitted below this rendered size, in points. */
  minSize?: number;
}

const MEDIUM_DETAIL = { minSize: MEDIUM_DETAIL_SIZE };
const FULL_DETAIL = { minSize: FULL_DETAIL_SIZE };
const STITCH = { kind: 'hairline', defaultWidth: 0.7, dashArray: '2 1.4', ...FULL_DETAIL } as const;

export const LAYER_STYLES: Record<LayerRole, LayerStyle> = {
  fabric: { kind: 'outlinedArea', material: 'fabric' },
  trim: { kind: 'outlinedArea', material: 'trim' },
  panel: { kind: 'outlinedArea', material: 'panel' },
  contrast: { kind: 'outlinedArea', material: 'contrast' },
  inner: { kind: 'outlinedArea', material: 'inner' },
  brass: { kind: 'outlinedArea', material: 'brass' },
  steel: { kind: 'outlinedArea', material: 'steel' },
  leather: { kind: 'outlinedArea', material: 'leather' },
  lens: { kind: 'outlinedArea', material: 'lens' },
  glass: { kind: 'outlinedArea', material: 'glass' },
  corkSole: { kind: 'outlinedArea', material: 'cork' },
  lightSole: { kind: 'outlinedArea', material: 'ivory' },
  darkSole: { kind: 'outlinedArea', material: 'rubber' },
  shade: { kind: 'tint', material: 'shadow', opacity: 0.2, ...MEDIUM_DETAIL },
  highlight: { kind: 'tint', material: 'light', opacity: 0.16, ...MEDIUM_DETAIL },
  drape: { kind: 'taper', material: 'shadow', defaultWidth: 2.6, opacity: 0.16, ...MEDIUM_DETAIL },
  sheen: { kind: 'taper', material: 'light', defaultWidth: 5, opacity: 0.065, ...FULL_DETAIL },
  glint: { kind: 'taper', material: 'light', defaultWidth: 3.4, opacity: 0.62 },
  seam: { kind: 'hairline', material: 'fabric', ...MEDIUM_DETAIL },
  fold: {
    kind: 'hairline',
    material: 'fabric',
    defaultWidth: 0.85,
    opacity: 0.55,
    ...MEDIUM_DETAIL,
  },
  stitch: { ...STITCH, material: 'fabric' },
  denimStitch: { ...STITCH, material: 'denimThread' },
  rib: {
    kind: 'line',
    material: 'thread',
    defaultWidth: 10,
    opacity: 0.5,
    dashArray: '0.7 2.1',
    ...FULL_DETAIL,
  },
  piping: { kind: 'line', material: 'contrast', defaultWidth: 1.6 },
  zipper: {
    kind: 'band',
    material: 'steel',
    defaultWidth: 1.4,
    dashArray: '0.9 0.7',
    ...MEDIUM_DETAIL,
  },
  strap: { kind: 'band', material: 'trim', defaultWidth: 5 },
  cord: { kind: 'band', material: 'ivory', defaultWidth: 1.6, ...MEDIUM_DETAIL },
  chain: { kind: 'band', material: 'brass', defaultWidth: 1.4 },
  button: { kind: 'circles', material: 'button', defaultWidth: 3.6, ...MEDIUM_DETAIL },
  stud: { kind: 'circles', material: 'brass', defaultWidth: 3.6, ...MEDIUM_DETAIL },
  pearl: { kind: 'circles', material: 'ivory', defaultWidth: 3 },
};
