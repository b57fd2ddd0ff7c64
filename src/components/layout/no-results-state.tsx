import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { IconArtwork } from '../icon-artwork';
import { ScrollingEmptyState, type EmptyStateProps } from './empty-state';

/** The empty state of a search or a lookup without a match. */
export function NoResultsState(props: Omit<EmptyStateProps, 'artwork'>): ReactNode {
  return <ScrollingEmptyState artwork={<IconArtwork icon={SearchX} />} {...props} />;
}
