import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/controls/button';
import { settingsAtom } from '../../state/wardrobe-atoms';
import { DisplayNameField } from '../shared/display-name-field';
import { useSettingsUpdate } from '../shared/use-settings-update';
import { useUnsavedChangesGuard } from '../shared/use-unsaved-changes-guard';

/** Commits each keystroke, so the name is unsaved only after a failed write. */
export function NameSetting(): ReactNode {
  const { displayName } = useAtomValue(settingsAtom);
  const commitSettings = useSettingsUpdate();
  const [text, setText] = useState(displayName);
  const [hasFailed, setHasFailed] = useState(false);
  const { discardSheet } = useUnsavedChangesGuard(hasFailed);

  async function saveName(name: string): Promise<void> {
    setText(name);
    const { status } = await commitSettings({ displayName: name });
    setHasFailed(status !== 'committed');
  }

  return (
    <>
      <DisplayNameField
        value={text}
        onChangeText={saveName}
        errorMessage={hasFailed ? "This name hasn't been saved" : undefined}
      />
      {hasFailed && <Button label="Try again" isCompact onPress={() => saveName(text)} />}
      {discardSheet}
    </>
  );
}
