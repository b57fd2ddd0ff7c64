import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabelParts } from '../accessibility-label';
import { AppText } from '../app-text';
import { CheckMark } from '../check-mark';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { SwitchIndicator } from '../switch-indicator';
import { useHasLargeText } from '../use-has-large-text';

interface RowContentProps {
  label: string;
  /** Truncates a `label` that contains user input. */
  maxLabelLineCount?: number;
  description?: string;
  icon?: LucideIcon;
  /** A thumbnail or other element before the label. */
  leading?: ReactNode;
  /** The text that `leading` shows. */
  leadingText?: string;
  isDestructive?: boolean;
}

function formatRowLabel({ leadingText, label, description }: RowContentProps): string {
  return joinLabelParts(leadingText, label, description);
}

function RowContent({
  label,
  maxLabelLineCount,
  description,
  icon,
  leading,
  isDestructive = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactNode {
  const color = isDestructive ? 'error' : 'textPrimary';
  return (
    <>
      {icon && <Icon icon={icon} size={22} color={color} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={color} numberOfLines={maxLabelLineCount}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
}

/** A row that is not a control, aligned with the controls around it. */
export function StaticRow(content: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      <RowContent {...content} />
    </View>
  );
}

export interface ListRowProps extends RowContentProps {
  onPress: () => unknown;
  /** The current value, shown at the end of the row, or with large text below the label. */
  value?: string;
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  onPress,
  value,
  hasChevron = true,
  isDisabled = false,
  ...content
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <AppText variant="small" color="textSecondary" style={!hasLargeText && styles.trailingValue}>
      {value}
    </AppText>
  );
  return (
    <Touchable
      aria-label={joinLabelParts(formatRowLabel(content), value)}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      <RowContent {...content}>{hasLargeText && valueText}</RowContent>
      {!hasLargeText && valueText}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => unknown;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={formatRowLabel(content)}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <CheckMark isChecked={isSelected} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={formatRowLabel(content)}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  trailingValue: { maxWidth: '45%', textAlign: 'right' },
});
