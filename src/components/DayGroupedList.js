import { useFormat } from '../hooks/useFormat';
import { toMyanmarDate } from '../lib/contract';
import { spacing } from '../theme';
import { Column, getQueryItems, GroupedRow, QueryList, Text } from './ui';

function markDayBoundaries(items) {
  const dates = items.map((item) => toMyanmarDate(item.createdAt));
  return items.map((item, index) => ({
    id: item.id,
    item,
    isFirst: dates[index] !== dates[index - 1],
    isLast: dates[index] !== dates[index + 1],
  }));
}

/** A QueryList with one labelled card for each day of `createdAt`. `renderRow(item)` fills it. */
export function DayGroupedList({ query, renderRow, ...props }) {
  const { formatDay } = useFormat();
  const renderItem = ({ item: { item, isFirst, isLast } }) => (
    <Column gap="sm" style={isLast && { paddingBottom: spacing.lg }}>
      {isFirst && (
        <Text variant="label" role="heading">
          {formatDay(item.createdAt)}
        </Text>
      )}
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        {renderRow(item)}
      </GroupedRow>
    </Column>
  );
  return (
    <QueryList
      query={query}
      items={markDayBoundaries(getQueryItems(query))}
      renderItem={renderItem}
      {...props}
    />
  );
}
