import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/icon-button';
import { SearchField } from '../../../components/controls/search-field';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import type { OutfitFilter } from '../../../domain/outfits/outfit-filter';

interface OutfitFilterBarProps {
  filter: OutfitFilter;
  onChange: (filter: OutfitFilter) => void;
}

export function OutfitFilterBar({ filter, onChange }: OutfitFilterBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search outfits"
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
        style={styles.searchField}
      />
      <IconButton
        icon={Heart}
        label="Favorites only"
        isChecked={filter.isFavoriteOnly}
        onPress={() => onChange({ ...filter, isFavoriteOnly: !filter.isFavoriteOnly })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  searchField: { flex: 1 },
});
