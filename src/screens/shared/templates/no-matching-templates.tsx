import type { ReactNode } from 'react';

import { NoResultsState } from '../../../components/layout/no-results-state';

export function NoMatchingTemplates({ onClearSearch }: { onClearSearch: () => void }): ReactNode {
  return (
    <NoResultsState
      title="No garments match"
      message="Try another word, or pick the closest shape and rename it."
      action={{ label: 'Show all garments', onPress: onClearSearch }}
    />
  );
}
