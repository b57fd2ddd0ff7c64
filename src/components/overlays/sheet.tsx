import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADII, SCREEN_MARGIN } from '../theme/tokens';
import { ModalPortal } from './modal-portal';
import { SheetContext } from './sheet-context';
import { useOpeningRetry } from './use-opening-retry';

const EDGE_PADDING = 12;
/** By default a drag in any direction moves the sheet, which on Android cancels a horizontal scroll. */
const DRAG_ACTIVATION_RANGE: [number, number] = [-8, 8];

export interface SheetProps {
  title: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

/**
 * A modal bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. It fits its
 * content and scrolls. The content renders in a portal, one render after its owner, so a text
 * input's state belongs in a component inside `children`.
 */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <ModalPortal title={props.title} onClose={props.onClose}>
      <SheetOverlay {...props} />
    </ModalPortal>
  );
}

function SheetOverlay({ title, onClose, children, footer }: SheetProps): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const openingProps = useOpeningRetry();

  return (
    <SheetContext value={{ footer, onFooterLayout: setFooterHeight }}>
      <BottomSheet
        {...openingProps}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        activeOffsetY={DRAG_ACTIVATION_RANGE}
        onClose={onClose}
        topInset={insets.top + EDGE_PADDING}
        animationConfigs={{ duration: animationDuration, easing: Easing.out(Easing.cubic) }}
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        footerComponent={footer ? SheetFooter : undefined}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: (footer ? footerHeight : insets.bottom) + EDGE_PADDING },
            ]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetContext>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
      accessibilityLabel="Dismiss sheet"
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = use(SheetContext);
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={(event) => sheet?.onFooterLayout(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom + 4, EDGE_PADDING) }]}
      >
        {sheet?.footer}
      </View>
    </BottomSheetFooter>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: EDGE_PADDING,
    gap: 8,
    backgroundColor: colors.background,
  },
}));
