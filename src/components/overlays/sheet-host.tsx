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

interface SheetStack {
  /** In opening order. */
  sheetIds: readonly string[];
  setSheetIds: Dispatch<SetStateAction<readonly string[]>>;
}

const SheetStackContext = createContext<SheetStack | null>(null);

interface SheetHostProps {
  children: ReactNode;
  /** Rendered above every sheet, and never hidden from screen readers. */
  overlay?: ReactNode;
}

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children, overlay }: SheetHostProps): ReactNode {
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <PortalProvider>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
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

export function useHasOpenSheet(): boolean {
  return useSheetStack().sheetIds.length > 0;
}

/** Registers a sheet while it is mounted. `isCovered` is true while a later sheet is open. */
export function useSheetRegistration(): { isCovered: boolean } {
  const { sheetIds, setSheetIds } = useSheetStack();
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
