import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { Card, ListCard } from '../../components/layout/card';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';
import type { GuideDefinition } from '../../domain/guides/guide';

const LINE_HEIGHT = 26;

export function HeadingBlock({ text }: { text: string }): ReactNode {
  return (
    <AppText role="heading" variant="title" style={useStyles().heading}>
      {text}
    </AppText>
  );
}

export function ParagraphBlock({ text }: { text: string }): ReactNode {
  return <AppText style={useStyles().paragraph}>{text}</AppText>;
}

interface ListBlockProps {
  entries: readonly string[];
  /** Marks each entry with its number instead of a check. */
  isNumbered: boolean;
}

export function ListBlock({ entries, isNumbered }: ListBlockProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {entries.map((entry, index) => (
        <View key={entry} accessible role="listitem" style={styles.entry}>
          <View style={styles.marker}>
            {isNumbered ? (
              <AppText variant="smallStrong" color="accent" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </AppText>
            ) : (
              <Icon icon={Check} size={16} color="accent" />
            )}
          </View>
          <AppText style={[styles.paragraph, styles.entryText]}>{entry}</AppText>
        </View>
      ))}
    </View>
  );
}

export function DefinitionsBlock({ entries }: { entries: readonly GuideDefinition[] }): ReactNode {
  const styles = useStyles();
  return (
    <ListCard>
      {entries.map(([term, definition]) => (
        <View key={term} accessible style={styles.definition}>
          <AppText variant="smallStrong" color="accent">
            {term}
          </AppText>
          <AppText>{definition}</AppText>
        </View>
      ))}
    </ListCard>
  );
}

export function TipBlock({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Card tone="accent" style={styles.tip}>
      <View style={styles.tipHeader}>
        <Icon icon={Lightbulb} color="accent" />
        <AppText variant="heading" color="accent">
          Tip
        </AppText>
      </View>
      <ParagraphBlock text={text} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { marginTop: 12, marginBottom: -8 },
  paragraph: { lineHeight: LINE_HEIGHT },
  list: { gap: 12 },
  entry: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  entryText: { flex: 1 },
  marker: {
    width: LINE_HEIGHT,
    height: LINE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
  },
  definition: { paddingVertical: 14, gap: 4 },
  tip: { padding: 20, gap: 8 },
  tipHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
