import { ListGroup, ListRow, Section } from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { PROFILE_KEY } from '../../hooks/useProfile';
import { removeAltNumber } from '../../lib/api/profileClient';
import { removeCachedItems } from '../../lib/cachedLists';
import { VerifiedContactRow } from './VerifiedContactRow';

function AltNumberRow({ altNumber }) {
  const { t, formatMsisdn } = useFormat();
  return (
    <VerifiedContactRow
      icon="phone"
      contact={formatMsisdn(altNumber.msisdn)}
      removalTitle={t('profile.removeAltNumberTitle')}
      onRemove={() => removeAltNumber(altNumber.id)}
      onRemoved={() =>
        removeCachedItems(PROFILE_KEY, ({ id }) => id === altNumber.id, 'altNumbers')
      }
    />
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
