import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkOption } from '../../../components/controls/artwork-option';
import { FormField } from '../../../components/forms/form-field';
import { GarmentArtwork, type ArtworkGarment } from '../../../components/garment-artwork';
import { SwitchRow } from '../../../components/layout/list-row';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { GRID_GAP } from '../../../components/theme/tokens';
import type { CategoryTargets } from '../../../domain/capsules/capsule-fields';
import {
  CAPSULE_PRESET_LABELS,
  CAPSULE_PRESETS,
  findPreset,
  getPresetTargets,
  hasDressTarget,
  setDressTarget,
  type CapsulePreset,
} from '../../../domain/capsules/capsule-presets';

type PresetGarments = Record<'layer' | 'top' | 'bottom' | 'dress', ArtworkGarment>;

const PRESET_GARMENTS: Record<CapsulePreset, PresetGarments> = {
  everyday: {
    layer: { illustrationId: 'sweater', colors: ['green'] },
    top: { illustrationId: 'tshirt', colors: ['white'] },
    bottom: { illustrationId: 'jeans', colors: ['blue'] },
    dress: { illustrationId: 'midiDress', colors: ['tan'] },
  },
  work: {
    layer: { illustrationId: 'blazer', colors: ['navy'] },
    top: { illustrationId: 'shirt', colors: ['lightBlue'] },
    bottom: { illustrationId: 'trousers', colors: ['gray'] },
    dress: { illustrationId: 'sheathDress', colors: ['burgundy'] },
  },
  travel: {
    layer: { illustrationId: 'trench', colors: ['beige'] },
    top: { illustrationId: 'longSleeveTee', colors: ['cream', 'navy'], pattern: 'striped' },
    bottom: { illustrationId: 'chinos', colors: ['olive'] },
    dress: { illustrationId: 'sundress', colors: ['olive'] },
  },
};

const ARTWORK_FRACTION = 0.66;

interface PresetFieldProps {
  categoryTargets: CategoryTargets;
  onChange: (categoryTargets: CategoryTargets) => void;
}

export function PresetField({ categoryTargets, onChange }: PresetFieldProps): ReactNode {
  const optionWidth = useColumnWidth(CAPSULE_PRESETS.length);
  const selectedPreset = findPreset(categoryTargets);
  const hasDresses = hasDressTarget(categoryTargets);
  return (
    <FormField label="Start from a mix">
      <View role="radiogroup" aria-label="Start from a mix" style={styles.options}>
        {CAPSULE_PRESETS.map((preset) => {
          const { layer, top, bottom, dress } = PRESET_GARMENTS[preset];
          return (
            <ArtworkOption
              key={preset}
              label={CAPSULE_PRESET_LABELS[preset]}
              width={optionWidth}
              height={optionWidth * 0.8}
              isSelected={preset === selectedPreset}
              onPress={() => onChange(getPresetTargets(preset, hasDresses))}
            >
              <GarmentArtwork
                size={optionWidth * ARTWORK_FRACTION}
                left={top}
                center={layer}
                right={hasDresses ? dress : bottom}
              />
            </ArtworkOption>
          );
        })}
      </View>
      <SwitchRow
        label="Include dresses"
        value={hasDresses}
        onChange={(value) => onChange(setDressTarget(categoryTargets, value))}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: GRID_GAP, paddingTop: 4 },
});
