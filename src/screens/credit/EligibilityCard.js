import {
  Amount,
  Card,
  Column,
  DetailRows,
  Divider,
  IconBadge,
  ProgressRing,
  Row,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { DAY_MS, getSecondsUntil, SECOND_MS } from '../../lib/contract';

function Summary({ leading, title, message }) {
  return (
    <Row gap="lg">
      {leading}
      <Column isFlexible>
        <Text variant="heading">{title}</Text>
        <Text tone="secondary">{message}</Text>
      </Column>
    </Row>
  );
}

function Eligible() {
  const { t } = useFormat();
  return (
    <Card>
      <Summary
        leading={<IconBadge icon="life-buoy" size={56} isSolid />}
        title={t('credit.eligibleTitle')}
        message={t('credit.eligibleMessage')}
      />
    </Card>
  );
}

const countDaysUntil = (time) =>
  Math.ceil((getSecondsUntil(time, Date.now()) * SECOND_MS) / DAY_MS);

function SubscriptionTooNew({ status: { eligibleAt, terms } }) {
  const { t, formatDate } = useFormat();
  const { minActiveDays } = terms;
  const activeDayCount = Math.max(0, minActiveDays - countDaysUntil(eligibleAt));
  const ring = (
    <ProgressRing fraction={activeDayCount / minActiveDays}>
      <Text variant="heading" maxFontSizeMultiplier={1.1}>
        {activeDayCount}
      </Text>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.1}>
        / {minActiveDays}
      </Text>
    </ProgressRing>
  );
  return (
    <Card>
      <Summary
        leading={ring}
        title={t('credit.tooNewTitle', { date: formatDate(eligibleAt) })}
        message={t('credit.tooNewMessage', { count: minActiveDays })}
      />
    </Card>
  );
}

function LoanOutstanding({ status }) {
  const { t, formatMoney, formatDate } = useFormat();
  const [{ amountMMK, feeMMK, owedMMK, takenAt }] = status.items;
  const repaidMMK = amountMMK + feeMMK - owedMMK;
  const rows = [
    { label: t('credit.borrowed'), value: formatMoney(amountMMK) },
    { label: t('credit.fee'), value: formatMoney(feeMMK) },
    repaidMMK > 0 && {
      label: t('credit.repaidSoFar'),
      value: formatMoney(repaidMMK),
      tone: 'success',
    },
    { label: t('payment.date'), value: formatDate(takenAt) },
  ];
  return (
    <Card>
      <Row justify="space-between">
        <Column>
          <Text tone="secondary">{t('credit.youOwe')}</Text>
          <Amount value={owedMMK} />
        </Column>
        <IconBadge icon="life-buoy" tone="info" size={56} />
      </Row>
      <Text>{t('credit.outstandingMessage')}</Text>
      <Divider />
      <DetailRows rows={rows} />
    </Card>
  );
}

const CARD_BY_ELIGIBILITY = {
  eligible: Eligible,
  subscriptionTooNew: SubscriptionTooNew,
  loanOutstanding: LoanOutstanding,
};

/** Says whether the subscriber can borrow and, if not, why and until when. */
export function EligibilityCard({ status }) {
  const StatusCard = CARD_BY_ELIGIBILITY[status.eligibility];
  return <StatusCard status={status} />;
}
