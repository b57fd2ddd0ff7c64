import type { ReactElement } from 'react';

import type { GuideBlock } from '../../domain/guides/guide';
import { CareSymbolsBlock, GarmentsBlock, SwatchesBlock } from './figure-blocks';
import { DefinitionsBlock, HeadingBlock, ListBlock, ParagraphBlock, TipBlock } from './text-blocks';

export function GuideBlockView({ block }: { block: GuideBlock }): ReactElement {
  switch (block.type) {
    case 'heading':
      return <HeadingBlock text={block.text} />;
    case 'paragraph':
      return <ParagraphBlock text={block.text} />;
    case 'tip':
      return <TipBlock text={block.text} />;
    case 'steps':
    case 'checklist':
      return <ListBlock entries={block.entries} isNumbered={block.type === 'steps'} />;
    case 'definitions':
      return <DefinitionsBlock entries={block.entries} />;
    case 'swatches':
      return <SwatchesBlock caption={block.caption} colors={block.colors} />;
    case 'garments':
      return <GarmentsBlock caption={block.caption} garments={block.garments} />;
    case 'careSymbols':
      return <CareSymbolsBlock caption={block.caption} />;
  }
}
