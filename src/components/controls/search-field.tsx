import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppTextInput } from '../forms/app-text-input';
import { Icon } from '../icon';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../theme/tokens';
import { IconButton } from './icon-button';

/** The window width, divided by `fontScale`, below which `label` does not fit as the placeholder. */
const MIN_WIDTH_FOR_LABEL = 300;

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
  /** Selects all of `value`, so that the next keystroke replaces it. */
  isTextSelected?: boolean;
  /** Must clear `isTextSelected`, which would otherwise restore the selection. */
  onCaretMove?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus = false,
  isTextSelected = false,
  onCaretMove,
  style,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={width / fontScale < MIN_WIDTH_FOR_LABEL ? 'Search' : label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        selection={isTextSelected ? { start: 0, end: value.length } : undefined}
        selectTextOnFocus={isTextSelected}
        onSelectionChange={({ nativeEvent: { selection } }) => {
          if (selection.start === selection.end) onCaretMove?.();
        }}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" variant="plain" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBackground,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
