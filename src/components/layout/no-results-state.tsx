import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { IconArtwork } from '../icon-artwork';
import { ScrollingEmptyState, type EmptyStateProps } from './empty-state';

interface NoResultsStateProps extends Omit<EmptyStateProps, 'artwork'> {
  hasArtwork?: boolean;
}

/** The empty state of a search or a lookup without a match. */
export function NoResultsState({ hasArtwork = true, ...props }: NoResultsStateProps): ReactNode {
  return <ScrollingEmptyState artwork={hasArtwork && <IconArtwork icon={SearchX} />} {...props} />;
}
