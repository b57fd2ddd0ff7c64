import { useAtomValue } from 'jotai';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/controls/button';
import { ButtonRow } from '../../../components/layout/button-row';
import { Screen } from '../../../components/layout/screen';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { describeMissingItems } from '../../../domain/suggestions/missing-items';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { MissingItemsState } from '../../shared/suggestions/missing-items-state';
import { MixerCarousel, OUTFIT_COLUMN_INSET } from './mixer-carousel';
import { useMixer, type MixerOptions } from './use-mixer';

interface MixerProps extends MixerOptions {
  header: ReactNode;
  /** The builder's primary action, shown beside Shuffle. */
  nextAction: ButtonProps;
}

/** A screen of carousels in body order, whose middle column is the outfit. */
export function Mixer({ header, nextAction, ...mixerOptions }: MixerProps): ReactNode {
  const styles = useStyles();
  const context = useAtomValue(suggestionContextAtom);
  const mixer = useMixer(mixerOptions);

  if (mixer.rows.length === 0) {
    return (
      <Screen>
        {header}
        <MissingItemsState missingItems={describeMissingItems(context, 'mild')} />
      </Screen>
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        icon={Shuffle}
        label="Shuffle"
        isRepeatable
        variant="secondary"
        onPress={mixer.shuffleItems}
      />
      <Button {...nextAction} style={styles.nextButton} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      {header}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.rows}>
          <View style={styles.outfitColumn} />
          {mixer.rows.map((row) => (
            <MixerCarousel key={row.slot} row={row} mixer={mixer} />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center' },
  rows: { gap: 2, paddingVertical: 12 },
  outfitColumn: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: OUTFIT_COLUMN_INSET,
    right: OUTFIT_COLUMN_INSET,
    borderRadius: RADII.card,
    backgroundColor: colors.imageBackground,
  },
  nextButton: { flex: 1 },
}));
