import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { useAnnouncement } from '../use-announcement';

export interface FormFieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlert} size={16} color="error" />
      <AppText variant="small" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** A label above a control, with its hint or error below. */
export function FormField({
  label,
  hint,
  errorMessage,
  children,
}: FormFieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="smallStrong">{label}</AppText>
      {children}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flexShrink: 1 },
});
