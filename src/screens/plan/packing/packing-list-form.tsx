import { valibotResolver } from '@hookform/resolvers/valibot';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { DateRangeField } from '../../../components/calendar/date-range-field';
import { Button } from '../../../components/controls/button';
import { SegmentedControl } from '../../../components/controls/segmented-control';
import { FormField } from '../../../components/forms/form-field';
import { ControlledTextField } from '../../../components/forms/text-field';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { GRID_GAP } from '../../../components/theme/tokens';
import { useHasLargeText } from '../../../components/use-has-large-text';
import { useIsNarrowWindow } from '../../../components/use-is-narrow-window';
import { formatDateRange, formatNightCount } from '../../../domain/packing/format-packing-list';
import {
  DATE_ORDER_MESSAGE,
  isDateOrderValid,
  packingListFieldsSchema,
  type PackingListFields,
  type PackingListInput,
} from '../../../domain/packing/packing-fields';
import { CLIMATE_LABELS, CLIMATES } from '../../../domain/packing/packing-list';
import { MAX_NAME_LENGTH } from '../../../domain/wardrobe/field-schemas';
import type { Transition } from '../../../domain/wardrobe/transition';
import { todayAtom } from '../../../state/app-store';
import { useAppActions } from '../../../state/use-app-actions';
import { useUnsavedChangesGuard } from '../../shared/use-unsaved-changes-guard';
import { TripTypeField } from './trip-type-field';

interface PackingListFormProps<Value> {
  title: string;
  submitLabel: string;
  defaultValues: PackingListInput;
  /** False hides the `tripType` and `climate` fields. */
  hasTemplateFields?: boolean;
  createTransition: (fields: PackingListFields) => Transition<Value>;
  onSaved: (value: Value) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function PackingListForm<Value>({
  title,
  submitLabel,
  defaultValues,
  hasTemplateFields = true,
  createTransition,
  onSaved,
  children,
}: PackingListFormProps<Value>): ReactNode {
  const hasLargeText = useHasLargeText();
  const fieldStyle = useIsNarrowWindow() || hasLargeText ? styles.fullField : styles.halfField;
  const today = useAtomValue(todayAtom);
  const { commitTransition } = useAppActions();
  const { control, handleSubmit } = useForm({
    defaultValues,
    resolver: valibotResolver(packingListFieldsSchema),
  });
  const { isDirty } = useFormState({ control });
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(isDirty);
  const { field: tripType } = useController({ control, name: 'tripType' });
  const { field: climate } = useController({ control, name: 'climate' });
  const { field: startDate } = useController({ control, name: 'startDate' });
  const { field: endDate } = useController({ control, name: 'endDate' });

  const dates =
    startDate.value !== null && endDate.value !== null
      ? { startDate: startDate.value, endDate: endDate.value }
      : null;
  const hasValidDates = dates !== null && isDateOrderValid(dates);
  const hasDateError = dates !== null && !hasValidDates;

  async function saveFields(fields: PackingListFields): Promise<void> {
    const result = await commitTransition(createTransition(fields));
    if (result.status !== 'committed') return;
    disableGuard();
    onSaved(result.value);
  }

  const footer = (
    <>
      {!hasDateError && (
        <AppText variant="small" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
          {hasValidDates
            ? `${formatDateRange(dates, today)} · ${formatNightCount(dates)}`
            : 'Pick the first and last day of your trip'}
        </AppText>
      )}
      <Button label={submitLabel} isDisabled={!hasValidDates} onPress={handleSubmit(saveFields)} />
    </>
  );

  return (
    <Screen footer={footer}>
      <NavigationHeader title={title} backButton="close" />
      <ScreenScrollView contentContainerStyle={styles.fields}>
        {children}
        {hasTemplateFields && <TripTypeField value={tripType.value} onChange={tripType.onChange} />}
        <View style={styles.fieldRow}>
          <View style={fieldStyle}>
            <ControlledTextField
              control={control}
              name="name"
              label="Name"
              placeholder="Where to?"
              autoCapitalize="words"
              maxLength={MAX_NAME_LENGTH}
              enterKeyHint="done"
            />
          </View>
          {hasTemplateFields && (
            <View style={fieldStyle}>
              <FormField label="Climate">
                <SegmentedControl
                  label="Climate"
                  optionRole="radio"
                  hasFieldHeight
                  options={CLIMATES}
                  optionLabels={CLIMATE_LABELS}
                  value={climate.value}
                  onChange={climate.onChange}
                />
              </FormField>
            </View>
          )}
        </View>
        <DateRangeField
          sheetTitle="Trip dates"
          today={today}
          value={{ startDate: startDate.value, endDate: endDate.value }}
          errorMessage={hasDateError ? DATE_ORDER_MESSAGE : undefined}
          onChange={(range) => {
            startDate.onChange(range.startDate);
            endDate.onChange(range.endDate);
          }}
        />
      </ScreenScrollView>
      {discardSheet}
    </Screen>
  );
}

// Compact, so that a six-week month fits above the footer in a window of height 844.
const styles = StyleSheet.create({
  fields: { gap: GRID_GAP },
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  halfField: { flex: 1 },
  fullField: { width: '100%' },
});
