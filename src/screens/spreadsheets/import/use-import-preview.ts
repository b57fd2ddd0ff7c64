import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import {
  convertTableInSteps,
  type ImportOptions,
  type ImportPreview,
} from '../../../domain/csv/conversion/convert-table';
import type { Table } from '../../../domain/csv/table/table';
import { todayAtom } from '../../../state/app-store';

interface PreviewState {
  /** The last completed preview; null before the first one. */
  preview: ImportPreview | null;
  /** The converted fraction of the rows; null once `preview` reflects `options`. */
  pendingFraction: number | null;
}

/** Converts `table` in steps between renders. Changing `options` or unmounting cancels the rest. */
export function useImportPreview(table: Table, options: ImportOptions): PreviewState {
  const today = useAtomValue(todayAtom);
  const [fraction, setFraction] = useState(0);
  const [result, setResult] = useState<{ options: ImportOptions; preview: ImportPreview } | null>(
    null,
  );

  useEffect(() => {
    const steps = convertTableInSteps(table, options, today);
    function runStep(): void {
      const step = steps.next();
      setFraction(step.done ? 0 : step.value);
      if (step.done) setResult({ options, preview: step.value });
      else timer = setTimeout(runStep);
    }
    let timer = setTimeout(runStep);
    return () => clearTimeout(timer);
  }, [table, options, today]);

  return {
    preview: result?.preview ?? null,
    pendingFraction: result?.options === options ? null : fraction,
  };
}
