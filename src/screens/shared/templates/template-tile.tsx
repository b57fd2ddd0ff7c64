import type { ReactNode } from 'react';

import {
  IllustrationTile,
  type IllustrationTileProps,
} from '../../../components/illustration-tile';
import type { ColorKey } from '../../../domain/colors/palette';
import type { Template } from '../../../domain/templates/template';

interface TemplateTileProps extends Omit<IllustrationTileProps, 'label' | 'garment'> {
  template: Template;
  /** Replaces the template's `displayColor`. */
  colorKey?: ColorKey;
}

export function TemplateTile({ template, colorKey, ...tileProps }: TemplateTileProps): ReactNode {
  const { defaultName, illustrationId, displayColor, defaultPattern } = template;
  return (
    <IllustrationTile
      {...tileProps}
      label={defaultName}
      garment={{ illustrationId, colors: [colorKey ?? displayColor], pattern: defaultPattern }}
    />
  );
}
