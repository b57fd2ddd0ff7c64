import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { Icon } from '../../components/icon';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';
import { useHasLargeText } from '../../components/use-has-large-text';
import type { Guide } from '../../domain/guides/guide';
import { formatReadingTime } from '../../domain/guides/guide-text';
import { GuideIllustration } from './guide-illustration';

interface GuideRowProps {
  guide: Guide;
  isRead: boolean;
  onPress: () => void;
}

export function GuideRow({ guide, isRead, onPress }: GuideRowProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const readingTime = formatReadingTime(guide);
  return (
    <Touchable
      aria-label={`${guide.title}, ${guide.summary} ${readingTime}${isRead ? ', finished' : ''}`}
      onPress={onPress}
      style={[styles.row, hasLargeText && styles.dividedRow]}
    >
      {!hasLargeText && (
        <View style={styles.thumbnail}>
          <GuideIllustration garment={guide.coverGarment} size={64} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyMedium">{guide.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {guide.summary}
        </AppText>
        <View style={styles.details}>
          <AppText variant="captionMedium" color="textSecondary">
            {readingTime}
          </AppText>
          {isRead && (
            <View style={styles.readMark}>
              <Icon icon={Check} size={14} color="accent" />
              <AppText variant="captionMedium" color="accent">
                Finished
              </AppText>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: 8 },
  dividedRow: { paddingVertical: 16, borderBottomWidth: 1, borderBottomColor: colors.border },
  thumbnail: { padding: 8, borderRadius: RADII.image, backgroundColor: colors.imageBackground },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  readMark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));
