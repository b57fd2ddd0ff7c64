import Minus from 'lucide-react-native/icons/minus';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { AppText } from '../../../components/app-text';
import { ColorSwatch } from '../../../components/controls/color-swatch';
import { RemovableChip } from '../../../components/controls/removable-chip';
import { CountBadge } from '../../../components/count-badge';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { PALETTE, type ColorKey } from '../../../domain/colors/palette';
import { formatColors } from '../../../domain/items/format-item';
import { formatItemName } from '../../../domain/templates/item-fields';
import type { Template } from '../../../domain/templates/template';

/** Each column has a cool and a warm color. The rarest colors need scrolling. */
const SWATCH_COLUMNS: readonly (readonly ColorKey[])[] = [
  ['black', 'white'],
  ['gray', 'cream'],
  ['navy', 'beige'],
  ['blue', 'tan'],
  ['lightBlue', 'brown'],
  ['olive', 'red'],
  ['green', 'pink'],
  ['charcoal', 'burgundy'],
  ['teal', 'yellow'],
  ['purple', 'orange'],
  ['silver', 'gold'],
];

const SWATCH_GAP = 1;

interface ColorCounterProps {
  template: Template;
  /** The number of unsaved items of `template` in each color. */
  counts: ReadonlyMap<ColorKey, number>;
  /** The colors of the saved items of `template`. */
  ownedColors: readonly ColorKey[];
  onAdd: (colorKey: ColorKey) => void;
  onRemove: (colorKey: ColorKey) => void;
}

/** Each press of a swatch adds one item, and each press of a chip above the swatches removes one. */
export function ColorCounter({
  template,
  counts,
  ownedColors,
  onAdd,
  onRemove,
}: ColorCounterProps): ReactNode {
  const hasCompactHeight = useHasCompactHeight();
  const chipRowRef = useRef<ScrollViewInstance>(null);
  return (
    <View>
      <View style={styles.header}>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {template.defaultName}
        </AppText>
        {counts.size === 0 ? (
          <AppText
            variant="caption"
            color="textSecondary"
            align="right"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={styles.hint}
          >
            {ownedColors.length > 0
              ? `In your closet: ${formatColors(ownedColors).toLowerCase()}`
              : 'Tap a color for each one'}
          </AppText>
        ) : (
          <ScrollView
            ref={chipRowRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() => chipRowRef.current?.scrollToEnd({ animated: false })}
            style={styles.chipRow}
            contentContainerStyle={styles.chips}
          >
            {[...counts].map(([colorKey, count]) => (
              <RemovableChip
                key={colorKey}
                icon={Minus}
                label={PALETTE[colorKey].label}
                accessibilityLabel={`Remove one ${formatItemName(template, colorKey)}, ${count} added`}
                isRepeatable={count > 1}
                onRemove={() => onRemove(colorKey)}
              />
            ))}
          </ScrollView>
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.swatches}
      >
        {SWATCH_COLUMNS.map((colorKeys) => (
          <View
            key={colorKeys.join()}
            style={[styles.column, hasCompactHeight && styles.flatColumn]}
          >
            {colorKeys.map((colorKey) => {
              const count = counts.get(colorKey) ?? 0;
              return (
                <View key={colorKey}>
                  <ColorSwatch
                    role="button"
                    colorKey={colorKey}
                    isSelected={count > 0}
                    onPress={() => onAdd(colorKey)}
                  />
                  {count > 0 && <CountBadge count={count} style={styles.badge} />}
                </View>
              );
            })}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  name: { flexShrink: 0, maxWidth: '50%' },
  hint: { flex: 1, paddingRight: SCREEN_MARGIN },
  chipRow: { borderTopLeftRadius: RADII.pill, borderBottomLeftRadius: RADII.pill },
  chips: { flexGrow: 1, justifyContent: 'flex-end', gap: 6, paddingRight: SCREEN_MARGIN },
  swatches: { paddingHorizontal: SCREEN_MARGIN - 4, paddingTop: 4, gap: SWATCH_GAP },
  column: { gap: SWATCH_GAP },
  flatColumn: { flexDirection: 'row' },
  badge: {
    position: 'absolute',
    top: -3,
    right: -1,
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 4,
    pointerEvents: 'none',
  },
});
