import { useIsFocused } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { toastClearanceAtom } from '../../state/toasts';

/** Raises the toasts by `clearance` points while the calling screen is focused. */
export function useToastClearance(clearance: number): void {
  const setClearance = useSetAtom(toastClearanceAtom);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    setClearance(clearance);
    return () => setClearance(0);
  }, [clearance, isFocused, setClearance]);
}
