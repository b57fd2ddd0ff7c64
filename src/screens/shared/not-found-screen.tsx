import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/layout/navigation-header';
import { NoResultsState } from '../../components/layout/no-results-state';
import { Screen } from '../../components/layout/screen';
import { useGoBack } from '../../components/use-go-back';

/** Shown for a route to a deleted record. `subject` is a capitalized noun, such as "Outfit". */
export function NotFoundScreen({ subject = 'Page' }: { subject?: string }): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen>
      <NavigationHeader />
      <NoResultsState
        title={`${subject} not found`}
        message="It may have been deleted."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
