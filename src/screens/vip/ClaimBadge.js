import { Badge } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';

const APPEARANCE_BY_STATUS = {
  active: { tone: 'success', icon: 'check' },
  redeemed: { tone: 'secondary' },
  expired: { tone: 'secondary' },
};

export function ClaimBadge({ claim: { status } }) {
  const { t } = useFormat();
  return <Badge label={t(`vip.claimStatuses.${status}`)} {...APPEARANCE_BY_STATUS[status]} />;
}
