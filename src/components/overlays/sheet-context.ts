import { createContext, use, type ReactNode } from 'react';

interface SheetContextValue {
  footer: ReactNode;
  onFooterLayout: (height: number) => void;
}

// BottomSheet takes its footer as a component type, so the footer's content arrives by context.
export const SheetContext = createContext<SheetContextValue | null>(null);

export function useIsInsideSheet(): boolean {
  return use(SheetContext) !== null;
}
