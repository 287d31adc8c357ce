import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { RemovalSheet } from '../../components/RemovalSheet';
import {
  Button,
  ListGroup,
  ListRow,
  QueryView,
  Section,
  Text,
  showToast,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { fetchManagers, revokeManager } from '../../lib/api/linksClient';
import { removeCachedItems } from '../../lib/cachedLists';
import { PERSISTED } from '../../lib/queryCache';

const MANAGERS_KEY = ['managers'];

export function useManagers() {
  return useQuery({
    queryKey: MANAGERS_KEY,
    queryFn: fetchManagers,
    refetchOnMount: 'always',
    ...PERSISTED,
  });
}

function ManagerRow({ manager }) {
  const { t, formatMsisdn, formatDate } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const number = formatMsisdn(manager.msisdn);

  function handleRevoked() {
    removeCachedItems(MANAGERS_KEY, ({ id }) => id === manager.id);
    showToast(t('family.revoked'));
  }

  return (
    <>
      <ListRow
        title={number}
        subtitle={t('family.linkedOn', { date: formatDate(manager.verifiedAt) })}
        trailing={
          <Button
            variant="danger"
            isCompact
            label={t('family.revoke')}
            spokenLabel={`${t('family.revoke')}: ${number}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <RemovalSheet
          title={t('family.revokeTitle')}
          message={t('family.revokeMessage', { number })}
          confirmLabel={t('family.revoke')}
          onRemove={() => revokeManager(manager.id)}
          onRemoved={handleRevoked}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Who manages the user's own number. `query` is from useManagers. */
export function Managers({ query }) {
  const { t } = useFormat();
  return (
    <Section title={t('family.managers')}>
      <QueryView query={query} skeletonHeights={[68]} hasStaleNotice={false}>
        {({ items }) => (
          <>
            <ListGroup>
              {items.length === 0 && (
                <ListRow
                  icon="shield"
                  tone="success"
                  title={t('family.noManagers')}
                  subtitle={t('family.noManagersHint')}
                />
              )}
              {items.map((manager) => (
                <ManagerRow key={manager.id} manager={manager} />
              ))}
            </ListGroup>
            {items.length > 0 && <Text variant="secondary">{t('family.managersHint')}</Text>}
          </>
        )}
      </QueryView>
    </Section>
  );
}
