import { QueryView } from '../../components/ui';
import { PartnerRewards } from './PartnerRewards';
import { TierBenefits } from './TierBenefits';
import { TierCard } from './TierCard';
import { useVipOverview } from './vipQueries';

export function VipPanel() {
  const query = useVipOverview();
  return (
    <QueryView query={query} skeletonHeights={[200, 88, 88, 88]}>
      {({ status, rewards }) => (
        <>
          <TierCard status={status} />
          <PartnerRewards status={status} rewards={rewards} />
          <TierBenefits status={status} rewards={rewards} />
        </>
      )}
    </QueryView>
  );
}
