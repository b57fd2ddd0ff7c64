import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/controls/button';
import { TextButton } from '../../components/controls/text-button';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { DisplayNameField } from '../shared/display-name-field';
import { useSettingsUpdate } from '../shared/use-settings-update';
import { ScaledPicture } from './pictures/picture-parts';
import { WelcomePicture } from './pictures/welcome-picture';
import { TutorialPager } from './tutorial-pager';
import { useTutorialLayout } from './use-tutorial-layout';

/** The height of the texts, the name field and the footer. */
const RESERVED_HEIGHT = 424;

/** The first launch. Setting `tutorialDone` makes the root navigator open the Closet. */
export function WelcomeScreen(): ReactNode {
  const commitSettings = useSettingsUpdate();
  const [displayName, setDisplayName] = useState('');
  const [hasStarted, setHasStarted] = useState(false);

  return hasStarted ? (
    <TutorialPager
      finishLabel="Open my closet"
      onFinish={() => commitSettings({ displayName, tutorialDone: true })}
      onExit={() => setHasStarted(false)}
    />
  ) : (
    <WelcomeStep
      displayName={displayName}
      onDisplayNameChange={setDisplayName}
      onStart={() => setHasStarted(true)}
    />
  );
}

interface WelcomeStepProps {
  displayName: string;
  onDisplayNameChange: (displayName: string) => void;
  onStart: () => void;
}

function WelcomeStep({ displayName, onDisplayNameChange, onStart }: WelcomeStepProps): ReactNode {
  const router = useRouter();
  const contentWidth = useColumnWidth(1);
  const { pictureHeight, titleVariant } = useTutorialLayout(RESERVED_HEIGHT);

  const footer = (
    <View>
      <Button label="Get started" onPress={onStart} />
      <TextButton label="Restore a backup" onPress={() => router.navigate('/restore')} />
    </View>
  );
  return (
    <Screen footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.picture}>
          <ScaledPicture maxSize={Math.min(contentWidth, pictureHeight)}>
            <WelcomePicture />
          </ScaledPicture>
        </View>
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant={titleVariant}
            align="center"
            maxFontSizeMultiplier={1.25}
          >
            {'Love the clothes\nyou already own'}
          </AppText>
          <AppText color="textSecondary" align="center">
            {'Your wardrobe stays on this phone.\nNo account, no cloud, no ads.'}
          </AppText>
        </View>
        <DisplayNameField value={displayName} onChangeText={onDisplayNameChange} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', paddingBottom: 0, gap: 12 },
  picture: { alignItems: 'center' },
  texts: { gap: 8 },
});
