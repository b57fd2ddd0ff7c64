import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { IconButton } from '../../../components/controls/icon-button';
import { TileGrid } from '../../../components/layout/tile-grid';
import { FullScreenSheet } from '../../../components/overlays/full-screen-sheet';
import { createThemedStyles } from '../../../components/theme/theme';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { useHasLargeText } from '../../../components/use-has-large-text';
import type { ColorKey } from '../../../domain/colors/palette';
import { listPhotoCandidates, type PhotoTarget } from '../../../domain/intake/photo-review';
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

interface PhotoReviewFormProps {
  photo: BatchPhoto;
  onSave: (photo: BatchPhoto, colorKey: ColorKey | null, target: PhotoTarget) => unknown;
}

/** One press on a garment type or on an existing item saves `photo`. Mount one form for each photo. */
export function PhotoReviewForm({ photo, onSave }: PhotoReviewFormProps): ReactNode {
  const styles = useStyles();
  const items = useAtomValue(itemsAtom);
  const hasLargeText = useHasLargeText();
  const isPhotoScrollable = useHasCompactHeight();
  const [colorKey, setColorKey] = useState(photo.detectedColors[0] ?? null);
  const [categories, setCategories] = useState<Category[]>([]);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const candidates = colorKey === null ? [] : listPhotoCandidates(items, colorKey);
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
  const header = (
    <>
      {isPhotoScrollable && photoSection}
      {candidates.length > 0 && (
        <View style={styles.section}>
          <AppText role="heading" variant="smallStrong">
            Already in your closet? Tap to attach
          </AppText>
          <CandidateItems
            items={candidates}
            onSelect={(item) => onSave(photo, colorKey, { itemId: item.id })}
          />
        </View>
      )}
      <View style={styles.section}>
        <AppText role="heading" variant="smallStrong">
          {candidates.length > 0 ? 'Or add it as a new item' : 'What is it? Tap to add it'}
        </AppText>
        <View style={styles.filterRow}>
          <View style={styles.chips}>
            <CategoryChips options={CATEGORIES} values={categories} onChange={setCategories} />
          </View>
          <IconButton icon={Search} label="Search garments" onPress={() => setIsSearchOpen(true)} />
        </View>
      </View>
    </>
  );
  return (
    <>
      {!isPhotoScrollable && <View style={styles.fixedPhoto}>{photoSection}</View>}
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

const useStyles = createThemedStyles((colors) => ({
  fixedPhoto: { paddingHorizontal: SCREEN_MARGIN },
  section: { gap: 8, paddingTop: 6, paddingBottom: 10 },
  filterRow: { flexDirection: 'row', gap: 8, marginLeft: -SCREEN_MARGIN },
  chips: { flex: 1, borderRightWidth: 1, borderColor: colors.border },
}));
