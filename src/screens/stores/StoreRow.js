import { Column, IconBadge, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { describeOpeningStatus, formatDistance, formatHours } from './storeTexts';

export function StoreRow({ store, now, onPress }) {
  const format = useFormat();
  const status = describeOpeningStatus(store, now, format);
  return (
    <Touchable onPress={onPress} style={{ paddingVertical: spacing.md }}>
      <Row gap="md">
        <IconBadge icon="map-pin" />
        <Column isFlexible>
          <Row justify="space-between">
            <Text variant="rowTitle">{format.localize(store)}</Text>
            {store.distanceKm !== undefined && (
              <Text variant="strong" tone="primary" style={{ flexShrink: 0 }}>
                {formatDistance(store.distanceKm, format)}
              </Text>
            )}
          </Row>
          <Text variant="secondary">{format.localize(store, 'address')}</Text>
          <Row canWrap gap={null} style={{ columnGap: spacing.sm, marginTop: 2 }}>
            <Text variant="caption" tone={status.tone}>
              {status.label}
            </Text>
            <Text variant="secondary">{formatHours(store, format)}</Text>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
