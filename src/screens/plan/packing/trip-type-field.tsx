import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ArtworkOption } from '../../../components/controls/artwork-option';
import { FormField } from '../../../components/forms/form-field';
import { RADII } from '../../../components/theme/tokens';
import { TRIP_TYPE_LABELS, TRIP_TYPES, type TripType } from '../../../domain/packing/packing-list';
import { OptionStrip, useStripOptionSize } from '../artwork/option-strip';
import { TripTypeArtwork } from '../artwork/trip-type-artwork';

interface TripTypeFieldProps {
  value: TripType;
  onChange: (tripType: TripType) => void;
}

export function TripTypeField({ value, onChange }: TripTypeFieldProps): ReactNode {
  const optionSize = useStripOptionSize();
  return (
    <FormField label="Type of trip">
      <View role="radiogroup" aria-label="Type of trip">
        <OptionStrip initialIndex={TRIP_TYPES.indexOf(value)}>
          {TRIP_TYPES.map((tripType) => (
            <ArtworkOption
              key={tripType}
              {...optionSize}
              label={TRIP_TYPE_LABELS[tripType]}
              isSelected={tripType === value}
              onPress={() => onChange(tripType)}
            >
              <TripTypeArtwork {...optionSize} tripType={tripType} borderRadius={RADII.image} />
            </ArtworkOption>
          ))}
        </OptionStrip>
      </View>
    </FormField>
  );
}
