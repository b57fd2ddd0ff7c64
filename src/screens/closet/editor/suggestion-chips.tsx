import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/controls/chip';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionChipsProps {
  texts: readonly string[];
  onSelect: (text: string) => void;
}

/** Completions for the field above. Its parent has the screen margins as side padding. */
export function SuggestionChips({ texts, onSelect }: SuggestionChipsProps): ReactNode {
  if (texts.length === 0) return null;
  return (
    <View style={styles.row}>
      <ChipRow>
        {texts.slice(0, MAX_SUGGESTION_COUNT).map((text) => (
          <Chip
            key={text}
            label={text}
            accessibilityLabel={`Use ${text}`}
            onPress={() => onSelect(text)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SCREEN_MARGIN, marginTop: 6 } });
