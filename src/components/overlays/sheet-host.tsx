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

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheetIds, setSheetIds] = useState<readonly string[]>([]);
  return (
    <SheetStackContext value={{ sheetIds, setSheetIds }}>
      <PortalProvider>
        <View aria-hidden={sheetIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}

/** Registers a sheet while it is mounted. `isCovered` is true while a later sheet is open. */
export function useSheetRegistration(): { isCovered: boolean } {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('Sheet requires a SheetHost ancestor');
  const { sheetIds, setSheetIds } = sheetStack;
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return { isCovered: sheetIds.slice(0, -1).includes(sheetId) };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
