import { Notice, QueryView } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { FriendCodeForm } from './FriendCodeForm';
import { FriendList } from './FriendList';
import { InvitationCard } from './InvitationCard';
import { OwnReferralCard } from './OwnReferralCard';
import { useReferralSummary } from './referralQueries';
import { ReferralSteps } from './ReferralSteps';

/** The user's side as an invited friend: the code form, the progress, or why a link is too late. */
function ReceivedInvitation({ summary, linkedCode }) {
  const { t, formatDays } = useFormat();
  if (summary.ownReferral) return <OwnReferralCard summary={summary} />;
  if (summary.entryDeadline) {
    return <FriendCodeForm key={linkedCode} summary={summary} initialCode={linkedCode} />;
  }
  if (!linkedCode) return null;
  return (
    <Notice
      message={t('referral.entryClosed', { days: formatDays(summary.terms.entryWindowDays) })}
    />
  );
}

/** `linkedCode` is the friend's code from an invitation link, which moves its form to the top. */
export function InvitePanel({ linkedCode }) {
  const query = useReferralSummary();
  return (
    <QueryView query={query} skeletonHeights={[250, 52, 44, 132]}>
      {(summary) => (
        <>
          {Boolean(linkedCode) && <ReceivedInvitation summary={summary} linkedCode={linkedCode} />}
          <InvitationCard summary={summary} />
          {!linkedCode && <ReceivedInvitation summary={summary} />}
          <FriendList summary={summary} />
          <ReferralSteps terms={summary.terms} />
        </>
      )}
    </QueryView>
  );
}
