import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AppText } from '../../../components/app-text';
import { CELL_PADDING } from '../../../components/calendar/month-grid';
import { Touchable } from '../../../components/controls/touchable';
import { FlatLay } from '../../../components/flat-lay';
import { Icon } from '../../../components/icon';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { formatDate } from '../../../domain/dates/format-date';
import { getDayOfMonth, type LocalDate } from '../../../domain/dates/local-date';
import { selectRecords } from '../../../domain/wardrobe/records';
import type { RecordContents } from '../../../domain/wear/day-summary';
import { itemsAtom } from '../../../state/wardrobe-atoms';

/** The height of a week without flat lays. */
const MIN_CELL_HEIGHT = 46;
const FLAT_LAY_HEIGHT_RATIO = 1.15;
/** Keeps the garments clear of the cell's outline and rounded corners. */
const FLAT_LAY_INSET = 2;

interface DayCellProps {
  date: LocalDate;
  width: number;
  isToday: boolean;
  wearEntryCount: number;
  planCount: number;
  /** What the cell draws. Undefined when `date` has no entry or plan. */
  summary: RecordContents | undefined;
  onPress: (date: LocalDate, hasRecords: boolean) => void;
}

export function DayCell({
  date,
  width,
  isToday,
  wearEntryCount,
  planCount,
  summary,
  onPress,
}: DayCellProps): ReactNode {
  const styles = useStyles();
  const items = selectRecords(useAtomValue(itemsAtom), summary?.itemIds ?? []);
  const flatLayWidth = width - 2 * (CELL_PADDING + FLAT_LAY_INSET);
  const flatLayHeight = Math.round(flatLayWidth * FLAT_LAY_HEIGHT_RATIO);
  const labelParts = [
    formatDate(date, 'EEEE, MMMM d'),
    isToday && 'today',
    wearEntryCount > 0 && `${wearEntryCount} logged`,
    planCount > 0 && `${planCount} planned`,
  ];

  return (
    <Touchable
      aria-label={joinLabelParts(...labelParts)}
      onPress={() => onPress(date, summary !== undefined)}
      style={styles.touchTarget}
    >
      <View style={[styles.cell, wearEntryCount > 0 && styles.loggedCell]}>
        <AppText
          variant="captionMedium"
          color={isToday ? 'accent' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.1}
          style={styles.number}
        >
          {getDayOfMonth(date)}
        </AppText>
        {summary && (
          <View style={styles.flatLay}>
            <FlatLay
              items={items}
              width={flatLayWidth}
              height={flatLayHeight}
              background={null}
              isSummary
            />
          </View>
        )}
        {isToday && !summary && (
          <View style={styles.addIcon}>
            <Icon icon={Plus} size={16} color="accent" />
          </View>
        )}
        {wearEntryCount + planCount > 1 && <View style={styles.multipleRecordsDot} />}
        {(isToday || planCount > 0) && (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.cell,
              planCount > 0 && styles.plannedOutline,
              isToday && styles.todayOutline,
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { flexGrow: 1, minHeight: MIN_CELL_HEIGHT, padding: CELL_PADDING },
  cell: { flexGrow: 1, borderRadius: RADII.thumbnail },
  loggedCell: { backgroundColor: colors.imageBackground },
  number: { paddingTop: 3 },
  flatLay: { paddingHorizontal: FLAT_LAY_INSET, paddingBottom: FLAT_LAY_INSET },
  addIcon: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: 5 },
  plannedOutline: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.textSecondary },
  todayOutline: { borderWidth: 2, borderColor: colors.accent },
  multipleRecordsDot: {
    position: 'absolute',
    top: 8,
    right: 5,
    width: 5,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
