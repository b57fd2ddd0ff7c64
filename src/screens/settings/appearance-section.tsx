import { useAtomValue } from 'jotai';
import Gauge from 'lucide-react-native/icons/gauge';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactNode } from 'react';

import { SwitchRow } from '../../components/layout/list-row';
import { useTheme } from '../../components/theme/theme';
import { ANIMATION_SPEEDS } from '../../domain/settings/settings';
import { useAppActions } from '../../state/use-app-actions';
import { settingsAtom } from '../../state/wardrobe-atoms';
import { useSettingsUpdate } from '../shared/use-settings-update';
import { ChoiceRow } from './choice-row';
import { SettingsSection } from './settings-section';
import { ThemePicker } from './theme-picker';

const ANIMATION_SPEED_LABELS = { off: 'Off', normal: 'Normal', fast: 'Fast' };

export function AppearanceSection(): ReactNode {
  const settings = useAtomValue(settingsAtom);
  const commitSettings = useSettingsUpdate();
  const { playHaptic } = useAppActions();
  const { animationDuration } = useTheme();
  const isMotionReduced = animationDuration === 0 && settings.animationSpeed !== 'off';

  async function handleHapticsChange(haptics: boolean): Promise<void> {
    await commitSettings({ haptics });
    playHaptic('selection');
  }

  return (
    <SettingsSection title="Look and feel">
      <ThemePicker value={settings.theme} onChange={(theme) => commitSettings({ theme })} />
      <ChoiceRow
        icon={Gauge}
        label="Animation speed"
        description={isMotionReduced ? 'Off while your phone reduces motion' : undefined}
        options={ANIMATION_SPEEDS}
        optionLabels={ANIMATION_SPEED_LABELS}
        value={settings.animationSpeed}
        onChange={(animationSpeed) => commitSettings({ animationSpeed })}
      />
      <SwitchRow
        icon={Vibrate}
        label="Haptics"
        value={settings.haptics}
        onChange={handleHapticsChange}
      />
    </SettingsSection>
  );
}
