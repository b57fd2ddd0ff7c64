import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../../components/check-mark';
import { ArtworkOption } from '../../../components/controls/artwork-option';
import { FormField } from '../../../components/forms/form-field';
import { Card } from '../../../components/layout/card';
import { HeadingGroup } from '../../../components/layout/heading-group';
import { useHasLargeText } from '../../../components/use-has-large-text';
import { useIsNarrowWindow } from '../../../components/use-is-narrow-window';
import { COMMON_DEFAULT_ROWS } from '../../../domain/packing/common-default-rows';
import {
  findDefaultRow,
  type DefaultRowFields,
} from '../../../domain/packing/default-row-transitions';
import type { DefaultPackingRow } from '../../../domain/packing/packing-list';
import { OptionStrip, useStripOptionSize } from '../artwork/option-strip';
import { CommonRowArtwork } from './common-row-artwork';
import { PackingArtwork } from './packing-artwork';

interface DefaultRowsHeaderProps {
  rows: readonly DefaultPackingRow[];
  onAdd: (fields: DefaultRowFields) => unknown;
  onDelete: (row: DefaultPackingRow) => unknown;
}

/** The introduction, and a checkbox for each common row. Its height does not depend on `rows`. */
export function DefaultRowsHeader({ rows, onAdd, onDelete }: DefaultRowsHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const optionSize = useStripOptionSize();
  const artworkSize = useIsNarrowWindow() ? 64 : 100;
  return (
    <View style={styles.header}>
      <Card tone="accent" style={styles.introduction}>
        <View style={styles.text}>
          <HeadingGroup
            title="Never leave without it"
            subtitle="These join every new packing list."
            titleVariant="title"
          />
        </View>
        {!hasLargeText && (
          <View style={styles.artwork}>
            <PackingArtwork size={artworkSize} />
          </View>
        )}
      </Card>
      <FormField label="Add with one tap">
        <OptionStrip>
          {COMMON_DEFAULT_ROWS.map((fields) => {
            const row = findDefaultRow(rows, fields.label);
            return (
              <ArtworkOption
                key={fields.label}
                {...optionSize}
                role="checkbox"
                label={fields.label}
                isSelected={row !== undefined}
                onPress={() => (row ? onDelete(row) : onAdd(fields))}
              >
                <CommonRowArtwork label={fields.label} size={48} />
                {row && (
                  <View style={styles.checkMark}>
                    <CheckMark isChecked />
                  </View>
                )}
              </ArtworkOption>
            );
          })}
        </OptionStrip>
      </FormField>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4, gap: 20 },
  introduction: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  // The side garments extend beyond the circle of the artwork.
  artwork: { paddingHorizontal: 14 },
  checkMark: { position: 'absolute', top: 2, right: 2 },
});
