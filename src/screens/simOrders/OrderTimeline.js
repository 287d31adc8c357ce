import { StyleSheet, View } from 'react-native';
import { Card, Column, IconBadge, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { getFillColor, spacing, useTheme } from '../../theme';
import { APPEARANCE_BY_STATUS, DELIVERY_STATUSES, isOrderOpen } from './orderStatuses';

function TimelineStep({ step: { status, occurredAt }, nextStep, isCurrent }) {
  const { t, formatDayAndTime } = useFormat();
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCE_BY_STATUS[status];
  const inactiveTone = occurredAt ? 'success' : 'secondary';
  const lineColor = nextStep?.occurredAt ? getFillColor('success') : colors.border;
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconBadge
          icon={occurredAt && !isCurrent ? 'check' : icon}
          tone={isCurrent ? tone : inactiveTone}
          size={34}
          isSolid={isCurrent}
        />
        {nextStep && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </Column>
      <Column isFlexible style={nextStep && styles.stepText}>
        <Row justify="space-between" canWrap gap={null} style={styles.titleRow}>
          <Text variant="rowTitle" tone={occurredAt ? 'text' : 'secondary'}>
            {t(`simOrders.statuses.${status}`)}
          </Text>
          {occurredAt && <Text variant="secondary">{formatDayAndTime(occurredAt)}</Text>}
        </Row>
        {isCurrent && <Text variant="secondary">{t(`simOrders.statusMessages.${status}`)}</Text>}
      </Column>
    </Row>
  );
}

/** The steps so far with their times, and for an open order the steps to come. */
export function OrderTimeline({ order }) {
  const futureStatuses = isOrderOpen(order) ? DELIVERY_STATUSES.slice(order.timeline.length) : [];
  const steps = [...order.timeline, ...futureStatuses.map((status) => ({ status }))];
  return (
    <Card gap={null}>
      {steps.map((step, index) => (
        <TimelineStep
          key={step.status}
          step={step}
          nextStep={steps[index + 1]}
          isCurrent={step.status === order.status}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2, minHeight: spacing.lg, marginVertical: 3, borderRadius: 1 },
  stepText: { paddingBottom: spacing.md },
  titleRow: { minHeight: 34, alignContent: 'center', columnGap: spacing.sm },
});
