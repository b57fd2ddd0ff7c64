import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Coins from 'lucide-react-native/icons/coins';
import Earth from 'lucide-react-native/icons/earth';
import Scissors from 'lucide-react-native/icons/scissors';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { ListRow, StaticRow, SwitchRow } from '../../components/layout/list-row';
import { setAutomaticRemoval } from '../../domain/cutouts/cutout-transitions';
import { HEMISPHERES } from '../../domain/dates/season';
import {
  clearExcludedPairs,
  restoreExcludedPairs,
} from '../../domain/settings/clear-excluded-pairs';
import { formatCount } from '../../domain/text/format-count';
import { useServices } from '../../services/services';
import { useAppActions } from '../../state/use-app-actions';
import { currentSeasonAtom, excludedItemPairsAtom, settingsAtom } from '../../state/wardrobe-atoms';
import { useSettingsUpdate } from '../shared/use-settings-update';
import { ChoiceRow } from './choice-row';
import { SettingsSection } from './settings-section';

const HEMISPHERE_LABELS = { northern: 'Northern', southern: 'Southern' };

export function WardrobeSection(): ReactNode {
  const router = useRouter();
  const settings = useAtomValue(settingsAtom);
  const season = useAtomValue(currentSeasonAtom);
  const pairCount = useAtomValue(excludedItemPairsAtom).length;
  const commitSettings = useSettingsUpdate();
  return (
    <SettingsSection title="Wardrobe">
      <BackgroundRemovalRow />
      <ListRow
        icon={Coins}
        label="Currency"
        value={settings.currency}
        onPress={() => router.navigate('/settings/currency')}
      />
      <ChoiceRow
        icon={Earth}
        label="Hemisphere"
        description={`Sets the season. It's ${season} now.`}
        options={HEMISPHERES}
        optionLabels={HEMISPHERE_LABELS}
        value={settings.hemisphere}
        onChange={(hemisphere) => commitSettings({ hemisphere })}
      />
      {pairCount > 0 && <ExcludedPairsRow pairCount={pairCount} />}
    </SettingsSection>
  );
}

function BackgroundRemovalRow(): ReactNode {
  const { commitTransition } = useAppActions();
  const { removeBackgroundsAutomatically } = useAtomValue(settingsAtom);
  const { imageSegmenter } = useServices();
  if (!imageSegmenter.isSupported()) {
    return (
      <StaticRow
        icon={Scissors}
        label="Remove backgrounds automatically"
        description="Not available on this phone. You can still paste cut-outs."
      />
    );
  }
  return (
    <SwitchRow
      icon={Scissors}
      label="Remove backgrounds automatically"
      description="Your originals are kept"
      value={removeBackgroundsAutomatically}
      onChange={(isEnabled) =>
        commitTransition((wardrobe) => setAutomaticRemoval(wardrobe, isEnabled))
      }
    />
  );
}

function ExcludedPairsRow({ pairCount }: { pairCount: number }): ReactNode {
  const { commitWithUndo } = useAppActions();
  const pairsText = formatCount(pairCount, 'pair');
  return (
    <ListRow
      icon={Unlink}
      label={'Clear "Not this pair"'}
      description={`Ideas keep ${pairsText} apart`}
      hasChevron={false}
      onPress={() =>
        commitWithUndo(clearExcludedPairs, {
          message: `Cleared ${pairsText}`,
          undo: restoreExcludedPairs,
        })
      }
    />
  );
}
