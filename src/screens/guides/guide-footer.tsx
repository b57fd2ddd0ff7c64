import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { CheckMark } from '../../components/check-mark';
import { Button } from '../../components/controls/button';
import { SectionHeader } from '../../components/layout/section-header';
import { createThemedStyles } from '../../components/theme/theme';
import { MIN_TOUCH_SIZE } from '../../components/theme/tokens';
import type { GuideId } from '../../domain/guides/guide-topics';
import { findNextGuide } from '../../domain/guides/guides';
import { getReadGuideIds } from '../../domain/guides/read-guides';
import { ACTION_POINTS } from '../../domain/rewards/points';
import { guideProgressAtom } from '../../state/wardrobe-atoms';
import { GuideRow } from './guide-row';

/** Keeps the link to the next guide above the unlock toast that finishing a guide can show. */
const TOAST_CLEARANCE = 120;

interface GuideFooterProps {
  guideId: GuideId;
  hasSaveFailed: boolean;
  onRetry: () => unknown;
}

/** The read status of `guideId`, and the link to the next guide. */
export function GuideFooter({ guideId, hasSaveFailed, onRetry }: GuideFooterProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const readGuideIds = getReadGuideIds(useAtomValue(guideProgressAtom));
  const nextGuide = findNextGuide(guideId, readGuideIds);
  return (
    <>
      <View style={styles.status}>
        {readGuideIds.has(guideId) && (
          <>
            <CheckMark isChecked />
            <AppText variant="smallMedium" color="accent" style={styles.statusText}>
              Guide read · {ACTION_POINTS.readGuide} points earned
            </AppText>
          </>
        )}
        {hasSaveFailed && <Button label="Mark as read" isCompact onPress={onRetry} />}
      </View>
      {nextGuide && (
        <View style={styles.nextGuide}>
          <SectionHeader title="Read next" />
          <GuideRow
            guide={nextGuide}
            isRead={readGuideIds.has(nextGuide.id)}
            onPress={() => router.replace(`/guides/${nextGuide.id}`)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  statusText: { flexShrink: 1 },
  nextGuide: {
    paddingTop: 12,
    paddingBottom: TOAST_CLEARANCE,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
