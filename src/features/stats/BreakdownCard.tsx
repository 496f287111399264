import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ANY_DELETED_ITEM } from '@/domain/ride/rideList';
import { getItemName, getStableItems, type StableItemKind } from '@/domain/stable/stable';
import { NO_ITEM_KEY, type BreakdownRow, type Stats, type StatsMeasure } from '@/domain/stats/stats';
import { Button } from '@/ui/controls/Button';
import { Touchable } from '@/ui/controls/Touchable';
import { useFormatter } from '@/ui/format/FormatterProvider';
import { Icon } from '@/ui/icons/Icon';
import { Card } from '@/ui/layout/Card';
import { useIsLargeText } from '@/ui/layout/useIsLargeText';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/theme/tokens';

import { useStable } from '../common/baseQueries';
import { StableHorseAvatar } from '../common/stable/StableHorseAvatar';
import { openRideList } from './openRideList';
import { formatMeasure } from './statsLabels';

const COLLAPSED_ROW_COUNT = 5;

interface BreakdownCardProps {
  kind: StableItemKind;
  stats: Stats;
  measure: StatsMeasure;
}

function isNamedItem({ itemKey }: BreakdownRow): boolean {
  return itemKey !== NO_ITEM_KEY && itemKey !== ANY_DELETED_ITEM;
}

/** Largest first, with the rows for deleted items and for none chosen at the end. */
function sortRows(rows: readonly BreakdownRow[], measure: StatsMeasure): BreakdownRow[] {
  const sortedRows = [...rows].sort((first, second) => second[measure] - first[measure]);
  return [...sortedRows.filter(isNamedItem), ...sortedRows.filter((row) => !isNamedItem(row))];
}

/** Renders nothing when no ride of the period has an item of `kind`. */
export function BreakdownCard({ kind, stats, measure }: BreakdownCardProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const items = getStableItems(useStable(), kind);
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = sortRows(stats.breakdowns[kind], measure);
  if (rows.every((row) => row.itemKey === NO_ITEM_KEY)) return null;

  const largestValue = Math.max(...rows.map((row) => row[measure]));
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  const range = stats.period.kind === 'all' ? null : stats.period;

  function renderRow(row: BreakdownRow): ReactNode {
    const name = row.itemKey === NO_ITEM_KEY ? `No ${kind}` : getItemName(items, row.itemKey);
    const valueText = formatMeasure(row[measure], measure, formatter);
    const countText = formatter.formatCount(row.rideCount, 'ride');
    const widthPercent = largestValue > 0 ? (row[measure] / largestValue) * 100 : 0;
    return (
      <Touchable
        key={row.itemKey}
        aria-label={`${name}, ${valueText}, ${countText}`}
        onPress={() => openRideList(range, { [`${kind}Id`]: row.itemKey })}
        style={styles.row}
      >
        {kind === 'horse' && <StableHorseAvatar horseId={row.itemKey} size={36} />}
        <View style={styles.details}>
          <View style={!isLargeText && styles.line}>
            <Text
              color={isNamedItem(row) ? 'textPrimary' : 'textSecondary'}
              numberOfLines={2}
              style={!isLargeText && styles.name}
            >
              {name}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {valueText}
            </Text>
          </View>
          <View style={styles.line}>
            <View style={styles.track}>
              <View
                style={[styles.bar, !isNamedItem(row) && styles.unnamedBar, { width: `${widthPercent}%` }]}
              />
            </View>
            <Text variant="caption" color="textSecondary" align="right" style={styles.count}>
              {countText}
            </Text>
          </View>
        </View>
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      </Touchable>
    );
  }

  return (
    <Card title={`By ${kind}`}>
      {(isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows).map(renderRow)}
      {isCollapsed && (
        <Button
          variant="text"
          label={`Show ${rows.length - COLLAPSED_ROW_COUNT} more`}
          accessibilityLabel={`Show all ${kind}s`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: TOUCH_TARGET.compact },
  details: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  track: { flex: 1 },
  bar: { height: 6, minWidth: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  unnamedBar: { backgroundColor: colors.borderStrong },
  count: { minWidth: 56 },
  chevron: { marginHorizontal: -6 },
}));
