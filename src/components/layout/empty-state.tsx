import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Button, type ButtonProps } from '../controls/button';
import { ScreenScrollView } from './screen';

export interface EmptyStateProps {
  /** Usually a `GarmentArtwork` or an `IconArtwork`. */
  artwork: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

/** Fills and centers in its parent, which supplies margins and scrolling (`ScreenScrollView`). */
export function EmptyState({
  artwork,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>{artwork}</View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

/** An `EmptyState` with its own screen margins and scrolling. */
export function ScrollingEmptyState(props: EmptyStateProps): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState {...props} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  artwork: { alignItems: 'center' },
  text: { gap: 8, paddingHorizontal: 12 },
  actions: { gap: 12 },
});
