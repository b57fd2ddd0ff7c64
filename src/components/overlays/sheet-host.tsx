import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface OpenSheet {
  id: string;
  isFullScreen: boolean;
}

interface SheetStack {
  /** In opening order. */
  sheets: readonly OpenSheet[];
  setSheets: Dispatch<SetStateAction<readonly OpenSheet[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

interface SheetHostProps {
  children: ReactNode;
  /** Rendered above every sheet, and never hidden from screen readers. */
  overlay?: ReactNode;
}

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children, overlay }: SheetHostProps): ReactNode {
  const [sheets, setSheets] = useState<readonly OpenSheet[]>([]);
  return (
    <SheetStackContext value={{ sheets, setSheets }}>
      <PortalProvider>
        <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
      {overlay}
    </SheetStackContext>
  );
}

function useSheetStack(): SheetStack {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('useSheetStack requires a SheetHost ancestor');
  return sheetStack;
}

/** True when the topmost open sheet is not a full-screen one. */
export function useIsBottomSheetOpen(): boolean {
  return useSheetStack().sheets.at(-1)?.isFullScreen === false;
}

/** Registers a sheet while it is mounted. `isCovered` is true while a later sheet is open. */
export function useSheetRegistration(isFullScreen: boolean): { isCovered: boolean } {
  const { sheets, setSheets } = useSheetStack();
  const sheetId = useId();
  useEffect(() => {
    setSheets((openSheets) => [...openSheets, { id: sheetId, isFullScreen }]);
    return () => setSheets((openSheets) => openSheets.filter(({ id }) => id !== sheetId));
  }, [sheetId, isFullScreen, setSheets]);
  return { isCovered: sheets.slice(0, -1).some(({ id }) => id === sheetId) };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
