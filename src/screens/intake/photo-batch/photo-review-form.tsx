import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { IconButton } from '../../../components/controls/icon-button';
import { TileGrid } from '../../../components/layout/tile-grid';
import { FullScreenSheet } from '../../../components/overlays/full-screen-sheet';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { useHasLargeText } from '../../../components/use-has-large-text';
import type { ColorKey } from '../../../domain/colors/palette';
import { listItemsWithoutPhoto } from '../../../domain/intake/photo-candidates';
import type { PhotoTarget } from '../../../domain/intake/photo-review';
import { rankTemplatesByRecentUse } from '../../../domain/intake/rank-templates';
import { CATEGORIES, type Category } from '../../../domain/items/category';
import { filterTemplatesByCategory } from '../../../domain/templates/filter-templates';
import type { Template } from '../../../domain/templates/template';
import type { BatchPhoto } from '../../../state/photo-batch';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { CategoryChips } from '../../shared/item-filter/category-chips';
import { TemplateBrowser } from '../../shared/templates/template-browser';
import { TemplateTile } from '../../shared/templates/template-tile';
import { CandidateItems } from './candidate-items';
import { ImportFailureBanner } from './import-failure-banner';
import { PhotoColorCard } from './photo-color-card';
import { ScrollingRow } from './scrolling-row';

interface PhotoReviewFormProps {
  photo: BatchPhoto;
  onSave: (photo: BatchPhoto, colorKey: ColorKey | null, target: PhotoTarget) => unknown;
}

/** One press on a garment type or on an existing item saves `photo`. Mount one form for each photo. */
export function PhotoReviewForm({ photo, onSave }: PhotoReviewFormProps): ReactNode {
  const items = useAtomValue(itemsAtom);
  const hasLargeText = useHasLargeText();
  const hasCompactHeight = useHasCompactHeight();
  const extraSpacing = hasCompactHeight ? 0 : 5;
  const [colorKey, setColorKey] = useState(photo.detectedColors[0] ?? null);
  const [categories, setCategories] = useState<Category[]>([]);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const itemsWithoutPhoto = listItemsWithoutPhoto(items);
  const templates = filterTemplatesByCategory(rankTemplatesByRecentUse(items), categories);

  const renderTile = (template: Template, size: number): ReactNode => (
    <TemplateTile
      template={template}
      size={size}
      colorKey={colorKey ?? undefined}
      onPress={() => onSave(photo, colorKey, { template })}
    />
  );
  const photoSection = (
    <>
      <ImportFailureBanner />
      <PhotoColorCard photo={photo} colorKey={colorKey} onColorChange={setColorKey} />
    </>
  );
  const searchButton = (
    <IconButton icon={Search} label="Search garments" onPress={() => setIsSearchOpen(true)} />
  );
  const header = (
    <>
      {hasCompactHeight && photoSection}
      <View style={{ gap: 8 + extraSpacing, paddingTop: 2, paddingBottom: 6 + extraSpacing }}>
        {itemsWithoutPhoto.length > 0 && (
          <CandidateItems
            items={itemsWithoutPhoto}
            colorKey={colorKey}
            onSelect={(item) => onSave(photo, colorKey, { itemId: item.id })}
          />
        )}
        <View style={{ gap: 2 + extraSpacing }}>
          <AppText role="heading" variant="smallStrong">
            {itemsWithoutPhoto.length > 0 ? 'Or add it as a new item' : 'What is it? Tap to add it'}
          </AppText>
          <ScrollingRow trailingButton={searchButton}>
            <CategoryChips options={CATEGORIES} values={categories} onChange={setCategories} />
          </ScrollingRow>
        </View>
      </View>
    </>
  );
  return (
    <>
      {!hasCompactHeight && <View style={styles.fixedPhoto}>{photoSection}</View>}
      <TileGrid
        records={templates}
        columnCount={hasLargeText ? 3 : 4}
        header={header}
        renderTile={renderTile}
      />
      {isSearchOpen && (
        <FullScreenSheet title="What is it?" onClose={() => setIsSearchOpen(false)}>
          <TemplateBrowser autoFocus renderTile={renderTile} />
        </FullScreenSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fixedPhoto: { paddingHorizontal: SCREEN_MARGIN },
});
