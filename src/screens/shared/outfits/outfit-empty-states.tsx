import { useRouter } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { GarmentArtwork } from '../../../components/garment-artwork';
import { IconArtwork } from '../../../components/icon-artwork';
import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { EMPTY_OUTFIT_FILTER, type OutfitFilter } from '../../../domain/outfits/outfit-filter';

export function NoOutfits(): ReactNode {
  const router = useRouter();
  return (
    <ScrollingEmptyState
      artwork={
        <GarmentArtwork
          left={{ illustrationId: 'blazer', colors: ['navy'] }}
          center={{ illustrationId: 'sweater', colors: ['cream', 'navy'], pattern: 'striped' }}
          right={{ illustrationId: 'pleatedSkirt', colors: ['olive'] }}
        />
      }
      title="No outfits yet"
      message="Put a few items together once, then wear the outfit again with one tap."
      action={{ label: 'Create an outfit', onPress: () => router.navigate('/outfits/new') }}
    />
  );
}

interface NoMatchingOutfitsProps {
  filter: OutfitFilter;
  onChange: (filter: OutfitFilter) => void;
}

export function NoMatchingOutfits({ filter, onChange }: NoMatchingOutfitsProps): ReactNode {
  const hasQuery = filter.query.trim() !== '';
  return (
    <ScrollingEmptyState
      artwork={<IconArtwork icon={hasQuery ? SearchX : Heart} />}
      title={hasQuery ? 'No outfits match' : 'No favorites yet'}
      message={
        hasQuery
          ? 'Try the name of an outfit, an occasion or one of its items.'
          : 'Open an outfit you love and tap its heart to see it here.'
      }
      action={{ label: 'Show all outfits', onPress: () => onChange(EMPTY_OUTFIT_FILTER) }}
    />
  );
}
