import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormField } from '../../../components/forms/form-field';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { RADII } from '../../../components/theme/tokens';
import { TRIP_TYPE_LABELS, TRIP_TYPES, type TripType } from '../../../domain/packing/packing-list';
import { ArtworkOption } from '../artwork/artwork-option';
import { TripTypeArtwork } from '../artwork/trip-type-artwork';

const COLUMN_COUNT = 4;
const COLUMN_GAP = 8;
const OPTION_HEIGHT = 66;

interface TripTypeFieldProps {
  value: TripType;
  onChange: (tripType: TripType) => void;
}

export function TripTypeField({ value, onChange }: TripTypeFieldProps): ReactNode {
  const size = { width: useColumnWidth(COLUMN_COUNT, COLUMN_GAP), height: OPTION_HEIGHT };
  return (
    <FormField label="Type of trip">
      <View role="radiogroup" aria-label="Type of trip" style={styles.options}>
        {TRIP_TYPES.map((tripType) => (
          <ArtworkOption
            key={tripType}
            {...size}
            label={TRIP_TYPE_LABELS[tripType]}
            isSelected={tripType === value}
            onPress={() => onChange(tripType)}
          >
            <TripTypeArtwork {...size} tripType={tripType} borderRadius={RADII.image} />
          </ArtworkOption>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: 12 },
});
