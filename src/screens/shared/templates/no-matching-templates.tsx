import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { IconArtwork } from '../../../components/icon-artwork';
import { EmptyState } from '../../../components/layout/empty-state';
import { ScreenScrollView } from '../../../components/layout/screen';

export function NoMatchingTemplates({ onClearSearch }: { onClearSearch: () => void }): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        artwork={<IconArtwork icon={SearchX} />}
        title="No garments match"
        message="Try another word, or pick the closest shape and rename it."
        action={{ label: 'Show all garments', onPress: onClearSearch }}
      />
    </ScreenScrollView>
  );
}
