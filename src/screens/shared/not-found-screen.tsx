import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { IconArtwork } from '../../components/icon-artwork';
import { EmptyState } from '../../components/layout/empty-state';
import { NavigationHeader } from '../../components/layout/headers';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { useGoBack } from '../../components/use-go-back';

/** Shown for a route to a deleted record. `subject` is a capitalized noun, such as "Outfit". */
export function NotFoundScreen({ subject = 'Page' }: { subject?: string }): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen>
      <NavigationHeader />
      <ScreenScrollView>
        <EmptyState
          artwork={<IconArtwork icon={SearchX} />}
          title={`${subject} not found`}
          message="It may have been deleted."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
