import { useQuery } from '@tanstack/react-query';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { IconButton, Notice, QueryView, Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { usePayment } from '../../hooks/usePayment';
import { fetchFamily } from '../../lib/api/linksClient';
import { PERSISTED } from '../../lib/queryCache';
import { FAMILY_KEY } from './linkCache';
import { MemberCard } from './MemberCard';
import { NoLinksState } from './NoLinksState';

const hasAlerts = (member) => member.alerts.length > 0;

function FamilyOverview({ family: { items, refillMMK }, payment }) {
  const { t } = useFormat();
  if (items.length === 1) return <NoLinksState />;

  const membersWithAlerts = items.filter(hasAlerts);
  const members = [...membersWithAlerts, ...items.filter((member) => !hasAlerts(member))];
  return (
    <>
      {membersWithAlerts.length > 0 ? (
        <Notice
          tone="warning"
          message={t('family.needAttention', { count: membersWithAlerts.length })}
        />
      ) : (
        <Notice tone="success" message={t('family.allWell')} />
      )}
      {members.map((member) => (
        <MemberCard key={member.msisdn} member={member} refillMMK={refillMMK} payment={payment} />
      ))}
    </>
  );
}

export function FamilyScreen({ navigation }) {
  const { t } = useFormat();
  // The overview stays under the receipt, since the next number may need a refill too.
  const payment = usePayment({
    onSent: (transactionId) => navigation.navigate('Receipt', { transactionId }),
  });
  const query = useQuery({ queryKey: FAMILY_KEY, queryFn: fetchFamily, ...PERSISTED });
  const manageButton = (
    <IconButton
      isFramed
      icon="link"
      label={t('account.links.LinkedNumbers')}
      onPress={() => navigation.navigate('LinkedNumbers')}
    />
  );
  return (
    <Screen title={t('account.links.Family')} trailing={manageButton} onRefresh={query.refetch}>
      <QueryView query={query} skeletonHeights={[40, 260, 260]}>
        {(family) => <FamilyOverview family={family} payment={payment} />}
      </QueryView>
      <PaymentSheet payment={payment} />
    </Screen>
  );
}
