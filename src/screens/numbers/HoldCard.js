import { Card, ListRow } from '../../components/ui';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';

export function HoldCard({ hold, onPress }) {
  const { t, formatMsisdn, formatDuration } = useFormat();
  const time = formatDuration(useCountdown(hold.expiresAt));
  return (
    <Card tone="primary" style={{ paddingVertical: 0, paddingHorizontal: spacing.md + 2 }}>
      <ListRow
        icon="bookmark"
        title={formatMsisdn(hold.msisdn)}
        subtitle={t('numbers.timeLeft', { time })}
        onPress={onPress}
      />
    </Card>
  );
}
