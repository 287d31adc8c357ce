import { ListGroup, ListRow, Section } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';

const ICON_BY_STEP = { enter: 'user-plus', spend: 'package', reward: 'gift' };

export function ReferralSteps({ terms }) {
  const { t, formatData, formatDays, formatMoney } = useFormat();
  const values = {
    entryDays: formatDays(terms.entryWindowDays),
    amount: formatMoney(terms.requiredSpendingMMK),
    data: formatData(terms.rewardDataMB),
    validityDays: formatDays(terms.rewardValidityDays),
    maxCount: terms.maxRewardsPerMonth,
  };
  return (
    <Section title={t('referral.stepsTitle')}>
      <ListGroup>
        {Object.entries(ICON_BY_STEP).map(([step, icon]) => (
          <ListRow
            key={step}
            icon={icon}
            title={t(`referral.steps.${step}.title`, values)}
            subtitle={t(`referral.steps.${step}.message`, values)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
