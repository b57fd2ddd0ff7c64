import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View, type LayoutRectangle, type ViewProps } from 'react-native';

const FooterHeightContext = createContext(0);
const SetLayoutsContext = createContext<Dispatch<SetStateAction<readonly LayoutRectangle[]>>>(
  () => undefined,
);

export function FooterHeightProvider({ children }: { children: ReactNode }): ReactNode {
  const [layouts, setLayouts] = useState<readonly LayoutRectangle[]>([]);
  return (
    <SetLayoutsContext value={setLayouts}>
      <FooterHeightContext value={Math.max(0, ...layouts.map(({ height }) => height))}>
        {children}
      </FooterHeightContext>
    </SetLayoutsContext>
  );
}

/** Returns the height of the tallest mounted `MeasuredFooter`, or 0 when none is mounted. */
export function useFooterHeight(): number {
  return use(FooterHeightContext);
}

/** A view that reports its height to `useFooterHeight` while it is mounted. */
export function MeasuredFooter(viewProps: Omit<ViewProps, 'onLayout'>): ReactNode {
  const setLayouts = use(SetLayoutsContext);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    if (layout === null) return undefined;
    setLayouts((layouts) => [...layouts, layout]);
    return () => setLayouts((layouts) => layouts.filter((candidate) => candidate !== layout));
  }, [layout, setLayouts]);
  return <View {...viewProps} onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} />;
}
