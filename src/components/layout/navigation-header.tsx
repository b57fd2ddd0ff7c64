import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { useGoBack } from '../use-go-back';
import { TopBar } from './top-bar';

interface NavigationHeaderProps {
  title?: string;
  /** `close` for editors and pickers. */
  backButton?: 'back' | 'close';
  /** Replaces the default action, which leaves the screen. */
  onBack?: () => void;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The top bar of a pushed screen. */
export function NavigationHeader({
  title,
  backButton = 'back',
  onBack,
  children,
}: NavigationHeaderProps): ReactNode {
  const goBack = useGoBack();
  return (
    <TopBar style={styles.header}>
      <IconButton
        icon={backButton === 'back' ? ChevronLeft : X}
        label={backButton === 'back' ? 'Back' : 'Close'}
        onPress={onBack ?? goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant="bodyStrong"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  title: { flex: 1 },
  // As wide as the back button, so that the title is centered.
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
