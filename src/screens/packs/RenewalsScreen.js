import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  ConfirmSheet,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  showToast,
} from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { cancelRenewal, fetchRenewals } from '../../lib/api/packsClient';
import { PERSISTED, queryClient } from '../../lib/queryCache';
import { RenewalCard } from './RenewalCard';

const RENEWALS_KEY = ['renewals'];

/** A renewal that is already gone, as after a lost response, counts as cancelled. */
async function ensureCancelled(renewalId) {
  await cancelRenewal(renewalId).catch((error) => {
    if (error.code !== 'RENEWAL_NOT_FOUND') throw error;
  });
  queryClient.setQueryData(RENEWALS_KEY, ({ items }) => ({
    items: items.filter(({ id }) => id !== renewalId),
  }));
}

function CancelSheet({ renewal, onClose }) {
  const { t, localize } = useFormat();
  const keyPrefix = `packs.renewals.${renewal.skipReason ? 'removal' : 'cancellation'}`;
  const mutation = useMutation({
    mutationFn: () => ensureCancelled(renewal.id),
    onSuccess() {
      onClose();
      showToast(t(`${keyPrefix}.done`));
    },
  });
  return (
    <ConfirmSheet
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { name: localize(renewal.pack) })}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      cancelLabel={t(`${keyPrefix}.keep`)}
      mutation={mutation}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}

export function RenewalsScreen() {
  const { t, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const { ownMsisdn, isOwn } = useActiveNumber();
  const [selectedRenewal, setSelectedRenewal] = useState(null);
  // The server renews and skips on its own, so each visit refetches.
  const query = useQuery({
    queryKey: RENEWALS_KEY,
    queryFn: fetchRenewals,
    ...PERSISTED,
    staleTime: 0,
  });

  function renderRenewals({ items }) {
    if (items.length === 0) {
      return (
        <EmptyState
          icon="repeat"
          title={t('packs.renewals.emptyTitle')}
          message={t('packs.renewals.emptyMessage')}
          action={{ label: t('packs.browse'), onPress: () => openScreen('Packs') }}
        />
      );
    }
    return (
      <>
        {items.map((renewal) => (
          <RenewalCard
            key={renewal.id}
            renewal={renewal}
            onCancel={() => setSelectedRenewal(renewal)}
          />
        ))}
        <Notice icon="shield" message={t('packs.renewals.rules')} />
      </>
    );
  }

  return (
    <Screen
      title={t('packs.renewals.title')}
      eyebrow={!isOwn && t('packs.forNumber', { number: formatMsisdn(ownMsisdn) })}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[230, 80]}>
        {renderRenewals}
      </QueryView>
      {selectedRenewal && (
        <CancelSheet renewal={selectedRenewal} onClose={() => setSelectedRenewal(null)} />
      )}
    </Screen>
  );
}
