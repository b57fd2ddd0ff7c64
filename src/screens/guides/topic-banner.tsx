import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/app-text';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';
import { useHasLargeText } from '../../components/use-has-large-text';
import {
  GUIDE_IDS_BY_TOPIC,
  GUIDE_TOPIC_LABELS,
  type GuideId,
  type GuideTopic,
} from '../../domain/guides/guide-topics';
import { GuideIllustration } from './guide-illustration';
import { SCENE_HEIGHT, SCENE_WIDTH, TOPIC_SCENES } from './topic-scenes';

const MIN_TEXT_WIDTH = 150;

interface TopicBannerProps {
  topic: GuideTopic;
  readGuideIds: ReadonlySet<GuideId>;
}

export function TopicBanner({ topic, readGuideIds }: TopicBannerProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const artworkScale = Math.min(1, (useColumnWidth(1) - MIN_TEXT_WIDTH) / SCENE_WIDTH);
  const guideIds = GUIDE_IDS_BY_TOPIC[topic];
  const readCount = guideIds.filter((guideId) => readGuideIds.has(guideId)).length;
  return (
    <View style={styles.banner}>
      <View style={styles.text}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={hasLargeText ? 1.75 : 1}>
          {GUIDE_TOPIC_LABELS[topic]}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {readCount} of {guideIds.length} read
        </AppText>
      </View>
      {!hasLargeText && <TopicArtwork topic={topic} scale={artworkScale} />}
    </View>
  );
}

function TopicArtwork({ topic, scale }: { topic: GuideTopic; scale: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { backgroundPath, garments } = TOPIC_SCENES[topic];
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width={SCENE_WIDTH * scale}
        height={SCENE_HEIGHT * scale}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Path
          d={backgroundPath}
          fill="none"
          stroke={colors.textSecondary}
          strokeOpacity={0.7}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {garments.map(([garment, x, y, size, rotationDegrees = 0], index) => (
        <View
          key={index}
          style={[
            styles.garment,
            { left: x * scale, top: y * scale, transform: [{ rotate: `${rotationDegrees}deg` }] },
          ]}
        >
          <GuideIllustration garment={garment} size={size * scale} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    marginTop: 12,
    marginBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.imageBackground,
  },
  text: { flex: 1, gap: 4, paddingLeft: 16, paddingVertical: 12 },
  artwork: { alignSelf: 'flex-end' },
  garment: { position: 'absolute' },
}));
