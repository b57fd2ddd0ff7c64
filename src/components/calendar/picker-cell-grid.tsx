import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerCell, type PickerCellProps } from './picker-cell';

export function PickerCellGrid({ cells }: { cells: readonly PickerCellProps[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.text} style={styles.cell}>
          <PickerCell {...cell} isWide />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.3%', paddingVertical: 12, paddingHorizontal: 4 },
});
