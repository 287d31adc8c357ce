import { useState } from 'react';
import { RemovalSheet } from '../../components/RemovalSheet';
import { IconButton, ListRow } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';

/** A verified email address or number with its remove button. Other props go to RemovalSheet. */
export function VerifiedContactRow({ icon, contact, removalTitle, ...removalProps }) {
  const { t } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone="success"
        title={contact}
        subtitle={t('profile.verified')}
        trailing={
          <IconButton
            icon="x"
            tone="secondary"
            label={`${t('common.remove')}: ${contact}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <RemovalSheet
          title={removalTitle}
          message={t('profile.removeContactMessage', { contact })}
          confirmLabel={t('common.remove')}
          onClose={() => setIsConfirming(false)}
          {...removalProps}
        />
      )}
    </>
  );
}
