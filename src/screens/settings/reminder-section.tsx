import { useAtomValue, useStore } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/layout/banner';
import { ListRow, SwitchRow } from '../../components/layout/list-row';
import {
  formatTimeOfDay,
  parseReminderTime,
  serializeReminderTime,
  type TimeOfDay,
} from '../../domain/settings/reminder-time';
import { useServices } from '../../services/services';
import { enableReminder, isReminderDeniedAtom } from '../../state/reminder';
import { settingsAtom } from '../../state/wardrobe-atoms';
import { useSettingsUpdate } from '../shared/use-settings-update';
import { ReminderTimeSheet } from './reminder-time-sheet';
import { SettingsSection } from './settings-section';

export function ReminderSection(): ReactNode {
  const store = useStore();
  const { operatingSystem } = useServices();
  const { notificationsOn, reminderTime } = useAtomValue(settingsAtom);
  const isDenied = useAtomValue(isReminderDeniedAtom);
  const commitSettings = useSettingsUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { uses24HourClock } = operatingSystem.getRegion();
  const time = parseReminderTime(reminderTime);

  async function handleTimeSave(selectedTime: TimeOfDay): Promise<void> {
    const { status } = await commitSettings({ reminderTime: serializeReminderTime(selectedTime) });
    if (status !== 'committed') return;
    setIsSheetOpen(false);
    if (!notificationsOn) await enableReminder(store);
  }

  const deniedBanner = (
    <Banner
      icon={BellOff}
      tone="error"
      message="Allow notifications to get this reminder."
      action={{ label: 'Open settings', onPress: operatingSystem.openAppSettings }}
    />
  );
  return (
    <>
      <SettingsSection title="Notifications" footer={isDenied && deniedBanner}>
        <SwitchRow
          icon={Bell}
          label="Daily reminder"
          description="A nudge to log what you wore"
          value={notificationsOn}
          onChange={(isOn) =>
            isOn ? enableReminder(store) : commitSettings({ notificationsOn: false })
          }
        />
        <ListRow
          icon={Clock}
          label="Reminder time"
          value={formatTimeOfDay(time, uses24HourClock)}
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsSection>
      {isSheetOpen && (
        <ReminderTimeSheet
          initialTime={time}
          uses24HourClock={uses24HourClock}
          onSave={handleTimeSave}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
