import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/icon-button';
import { SegmentedControl } from '../../components/controls/segmented-control';
import { Screen } from '../../components/layout/screen';
import { TabHeader } from '../../components/layout/tab-header';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { formatCount } from '../../domain/text/format-count';
import { useViewPreference } from '../../state/view-preferences';
import { capsulesAtom, packingListsAtom } from '../../state/wardrobe-atoms';
import { CapsuleList } from './capsules/capsule-list';
import { PackingOverview } from './packing/packing-overview';

const SEGMENTS = ['capsules', 'packing'] as const;
const SEGMENT_LABELS = { capsules: 'Capsules', packing: 'Packing' };

function formatSubtitle(capsuleCount: number, packingListCount: number): string {
  return capsuleCount + packingListCount === 0
    ? 'For the season and the suitcase'
    : `${formatCount(capsuleCount, 'capsule')} · ${formatCount(packingListCount, 'trip')}`;
}

export function PlanScreen(): ReactNode {
  const router = useRouter();
  const capsules = useAtomValue(capsulesAtom);
  const packingListCount = useAtomValue(packingListsAtom).length;
  const [segment, setSegment] = useViewPreference('planSegment');
  const isCapsuleSegment = segment === 'capsules';

  return (
    <Screen>
      <TabHeader title="Plan" subtitle={formatSubtitle(capsules.length, packingListCount)}>
        <IconButton
          icon={Plus}
          variant="primary"
          label={isCapsuleSegment ? 'New capsule' : 'New trip'}
          onPress={() => router.navigate(isCapsuleSegment ? '/capsules/new' : '/packing/new')}
        />
      </TabHeader>
      <View style={styles.segments}>
        <SegmentedControl
          label="Plan"
          options={SEGMENTS}
          optionLabels={SEGMENT_LABELS}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {isCapsuleSegment ? (
        <CapsuleList
          capsules={capsules}
          emptyTitle="No capsules yet"
          onCapsulePress={({ id }) => router.navigate(`/capsules/${id}`)}
        />
      ) : (
        <PackingOverview />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14 },
});
