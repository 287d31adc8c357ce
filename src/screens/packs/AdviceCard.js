import { Card, Column, Icon, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';

function describeDataEnd(dataEnd, { t, formatShortDate }) {
  if (!dataEnd) return t('packs.advice.noData');
  return t(`packs.advice.dataEnd.${dataEnd.cause}`, { date: formatShortDate(dataEnd.endsAt) });
}

function describeReason({ dailyUsage, recommendation }, { t, formatContents }) {
  const usage = formatContents(dailyUsage);
  return [
    usage && t('packs.advice.dailyUsage', { usage }),
    t(recommendation ? 'packs.advice.cheapest' : 'packs.advice.noPackCovers'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** When the data ends, and why the best fit below it was chosen. */
export function AdviceCard({ advice }) {
  const format = useFormat();
  return (
    <Card tone="info" style={{ paddingVertical: spacing.md }}>
      <Row gap="md">
        <Icon name="trending-up" tone="info" />
        <Column isFlexible>
          <Text variant="strong">{describeDataEnd(advice.dataEnd, format)}</Text>
          <Text variant="secondary">{describeReason(advice, format)}</Text>
        </Column>
      </Row>
    </Card>
  );
}
