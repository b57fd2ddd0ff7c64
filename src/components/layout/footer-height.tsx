import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

/** A full-screen sheet and the screen below it are both focused, so there can be several. */
type Footers = readonly { height: number }[];

const FooterHeightContext = createContext(0);
const SetFootersContext = createContext<Dispatch<SetStateAction<Footers>>>(() => undefined);

export function FooterHeightProvider({ children }: { children: ReactNode }): ReactNode {
  const [footers, setFooters] = useState<Footers>([]);
  return (
    <SetFootersContext value={setFooters}>
      <FooterHeightContext value={Math.max(0, ...footers.map(({ height }) => height))}>
        {children}
      </FooterHeightContext>
    </SetFootersContext>
  );
}

/** Returns the height of the focused screen's footer, including the bottom inset; 0 without one. */
export function useFooterHeight(): number {
  return use(FooterHeightContext);
}

/** Registers a footer of `height` while the calling screen is focused. */
export function useFooterRegistration(height: number): void {
  const setFooters = use(SetFootersContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const footer = { height };
    setFooters((footers) => [...footers, footer]);
    return () => setFooters((footers) => footers.filter((otherFooter) => otherFooter !== footer));
  }, [height, isFocused, setFooters]);
}
