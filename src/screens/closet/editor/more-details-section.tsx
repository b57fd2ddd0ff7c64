import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View, type LayoutChangeEvent } from 'react-native';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { createThemedStyles } from '../../../components/theme/theme';
import { OptionalFields } from './optional-fields';
import type { ItemFormControl } from './use-item-editor';

const SUMMARY = 'Size, price, tags, pattern and more';

interface MoreDetailsSectionProps {
  control: ItemFormControl;
  /** Called once the fields are laid out, with the section's offset in its parent. */
  onExpand: (offsetY: number) => void;
}

export function MoreDetailsSection({ control, onExpand }: MoreDetailsSectionProps): ReactNode {
  const styles = useStyles();
  const wasExpandedAtLastLayout = useRef(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors } = useFormState({ control });
  // An error that blocks saving must stay visible.
  if (!isExpanded && (errors.size || errors.price || errors.tags)) setIsExpanded(true);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (isExpanded && !wasExpandedAtLastLayout.current) onExpand(nativeEvent.layout.y);
    wasExpandedAtLastLayout.current = isExpanded;
  }

  return (
    <View onLayout={handleLayout} style={styles.section}>
      <Touchable
        aria-label={joinLabelParts('More details', SUMMARY)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <View style={styles.text}>
          <AppText variant="heading">More details</AppText>
          <AppText variant="small" color="textSecondary">
            {SUMMARY}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && <OptionalFields control={control} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 20 },
  toggle: {
    paddingTop: 20,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
}));
