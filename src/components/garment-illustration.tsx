import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern as SvgPattern, Stop } from 'react-native-svg';

import type { ColorKey } from '../domain/colors/palette';
import { VIEW_BOX_SIZE } from '../domain/illustrations/illustration';
import { ILLUSTRATIONS, type IllustrationId } from '../domain/illustrations/illustrations';
import { buildScene, type FabricPaint, type Shape } from '../domain/illustrations/scene';
import type { Pattern } from '../domain/items/item-attributes';

interface GarmentIllustrationProps {
  illustrationId: IllustrationId;
  colors: readonly ColorKey[];
  pattern?: Pattern;
  /**
   * Width and height in points; smaller sizes draw fewer paths. When absent, the illustration
   * fills its parent at full detail.
   */
  size?: number;
}

function renderShapes(shapes: Shape[]): ReactElement[] {
  return shapes.map((shape, index) => <Path key={index} {...shape} />);
}

function renderFabricPaint(paint: FabricPaint, paintId: string): ReactElement {
  if (paint.type === 'pattern') {
    return (
      <SvgPattern id={paintId} width={paint.size} height={paint.size} patternUnits="userSpaceOnUse">
        {renderShapes(paint.shapes)}
      </SvgPattern>
    );
  }
  return (
    <LinearGradient id={paintId} x1="0" y1="0" x2="0" y2="1">
      {paint.stops.map((stop) => (
        <Stop key={stop.offset} {...stop} />
      ))}
    </LinearGradient>
  );
}

/** Draws a garment in the given colors and pattern. Decorative: the parent supplies the label. */
export function GarmentIllustration({
  illustrationId,
  colors,
  pattern = 'solid',
  size,
}: GarmentIllustrationProps): ReactElement {
  // SVG ids are document-global in a browser, so each instance defines its own paint.
  const paintId = useId();
  const { fabricPaint, shapes } = buildScene(ILLUSTRATIONS[illustrationId], {
    colors,
    pattern,
    size,
    paintId,
  });
  return (
    <Svg
      aria-hidden
      width={size ?? '100%'}
      height={size ?? '100%'}
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.illustration}
    >
      {fabricPaint && <Defs>{renderFabricPaint(fabricPaint, paintId)}</Defs>}
      {renderShapes(shapes)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  illustration: { pointerEvents: 'none' },
});
