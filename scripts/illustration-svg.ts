import type { ColorKey } from '../src/domain/colors/palette';
import { VIEW_BOX_SIZE } from '../src/domain/illustrations/illustration';
import { ILLUSTRATIONS, type IllustrationId } from '../src/domain/illustrations/illustrations';
import { buildScene, type FabricPaint } from '../src/domain/illustrations/scene';
import type { Pattern } from '../src/domain/items/item-attributes';

export interface Garment {
  illustrationId: IllustrationId;
  colors: ColorKey[];
  pattern: Pattern;
}

function formatElements(tagName: string, attributeSets: readonly object[]): string {
  const elements = attributeSets.map((attributeSet) => {
    const attributes = Object.entries(attributeSet).map(
      ([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    );
    return `<${tagName} ${attributes.join(' ')}/>`;
  });
  return elements.join('');
}

function formatFabricPaint(paint: FabricPaint | null, paintId: string): string {
  if (paint === null) return '';
  return paint.type === 'pattern'
    ? `<pattern id="${paintId}" width="${paint.size}" height="${paint.size}"
        patternUnits="userSpaceOnUse">${formatElements('path', paint.shapes)}</pattern>`
    : `<linearGradient id="${paintId}" x2="0" y2="1">
        ${formatElements('stop', paint.stops)}</linearGradient>`;
}

/** Returns an SVG group of `size` × `size` units. `paintId` must be unique in its document. */
export function formatIllustration(garment: Garment, size: number, paintId: string): string {
  const scene = buildScene(ILLUSTRATIONS[garment.illustrationId], { ...garment, size, paintId });
  return `<g transform="scale(${size / VIEW_BOX_SIZE})" stroke-linecap="round" stroke-linejoin="round">
    ${formatFabricPaint(scene.fabricPaint, paintId)}${formatElements('path', scene.shapes)}</g>`;
}
