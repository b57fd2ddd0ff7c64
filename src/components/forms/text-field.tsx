import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { createThemedStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { FormField, type FormFieldProps } from './form-field';

type TextFieldProps = FormFieldProps & Omit<AppTextInputProps, 'style'>;

export function TextField({
  label,
  hint,
  errorMessage,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} errorMessage={errorMessage}>
      <AppTextInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      />
    </FormField>
  );
}

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field. A blocked submit focuses it. */
export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.controlBackground,
    backgroundColor: colors.controlBackground,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.error },
}));
