import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '../../components/forms/text-field';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/settings/settings';

export function DisplayNameField(
  fieldProps: Omit<ComponentProps<typeof TextField>, 'label'>,
): ReactNode {
  return (
    <TextField
      label="Your name"
      placeholder="Optional"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
