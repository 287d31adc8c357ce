import { useState } from 'react';
import { RemovalSheet } from '../../components/RemovalSheet';
import { IconButton, ListGroup, ListRow, Section } from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { PROFILE_KEY } from '../../hooks/useProfile';
import { removeAltNumber } from '../../lib/api/profileClient';
import { removeCachedItems } from '../../lib/cachedLists';

function AltNumberRow({ altNumber }) {
  const { t, formatMsisdn } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const number = formatMsisdn(altNumber.msisdn);
  return (
    <>
      <ListRow
        icon="phone"
        tone="success"
        title={number}
        subtitle={t('profile.verified')}
        trailing={
          <IconButton
            icon="x"
            tone="secondary"
            label={`${t('common.remove')}: ${number}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <RemovalSheet
          title={t('profile.removeAltNumberTitle')}
          message={t('profile.removeContactMessage', { contact: number })}
          confirmLabel={t('common.remove')}
          onRemove={() => removeAltNumber(altNumber.id)}
          onRemoved={() =>
            removeCachedItems(PROFILE_KEY, ({ id }) => id === altNumber.id, 'altNumbers')
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AltNumbers({ altNumbers }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const maxCount = useAppConfig().data?.altNumbers.maxCount;
  const isFull = altNumbers.length >= maxCount;
  return (
    <Section title={t('profile.altNumbers')}>
      <ListGroup>
        {altNumbers.map((altNumber) => (
          <AltNumberRow key={altNumber.id} altNumber={altNumber} />
        ))}
        {!isFull && (
          <ListRow
            icon="plus"
            tone="success"
            title={t('profile.addAltNumber')}
            subtitle={maxCount && t('profile.altNumberLimit', { maxCount })}
            onPress={() => openScreen('AltNumber')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
