import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/button';
import { TextButton } from '../../components/controls/text-button';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { DisplayNameField } from '../shared/display-name-field';
import { useSettingsUpdate } from '../shared/use-settings-update';
import { ScaledPicture } from './pictures/scaled-picture';
import { WelcomePicture } from './pictures/welcome-picture';
import { TutorialPager } from './tutorial-pager';
import { TutorialText } from './tutorial-text';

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
  const footer = (
    <View>
      <Button label="Get started" onPress={onStart} />
      <TextButton label="Restore a backup" onPress={() => router.navigate('/restore')} />
    </View>
  );
  return (
    <Screen footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ScaledPicture style={styles.picture}>
          <WelcomePicture />
        </ScaledPicture>
        <TutorialText
          title={'Love the clothes\nyou already own'}
          text={'Your wardrobe stays on this phone.\nNo account, no cloud, no ads.'}
        />
        <DisplayNameField value={displayName} onChangeText={onDisplayNameChange} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 12, paddingBottom: 8, gap: 16 },
  picture: { minHeight: 150 },
});
