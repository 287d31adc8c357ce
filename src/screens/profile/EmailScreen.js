import { useState } from 'react';
import { RemovalSheet } from '../../components/RemovalSheet';
import { Button, IconButton, ListGroup, ListRow, Screen, TextField } from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { removeEmail, requestEmailCode } from '../../lib/api/profileClient';
import { updateCachedProfile } from './profileCache';

function CurrentEmail({ email }) {
  const { t } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="check-circle"
          tone="success"
          title={email}
          subtitle={t('profile.verified')}
          trailing={
            <IconButton
              icon="x"
              tone="secondary"
              label={`${t('common.remove')}: ${email}`}
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      </ListGroup>
      {isConfirming && (
        <RemovalSheet
          title={t('profile.removeEmailTitle')}
          message={t('profile.removeContactMessage', { contact: email })}
          confirmLabel={t('common.remove')}
          onRemove={removeEmail}
          onRemoved={() => updateCachedProfile(() => ({ email: null }))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function EmailScreen({ navigation }) {
  const { t } = useFormat();
  const currentEmail = useProfile().data?.email;
  const [email, setEmail] = useState('');
  const request = useCodeRequest(
    () => requestEmailCode(email),
    (response) => navigation.navigate('EmailCode', { email: email.trim(), ...response }),
  );

  function handleChangeText(text) {
    setEmail(text);
    request.reset();
  }

  const footer = (
    <Button
      label={t('auth.sendCode')}
      isDisabled={!email.trim()}
      isLoading={request.isPending}
      onPress={request.mutate}
    />
  );
  return (
    <Screen title={t('profile.email')} footer={footer}>
      {Boolean(currentEmail) && <CurrentEmail email={currentEmail} />}
      <TextField
        label={t(currentEmail ? 'profile.newEmail' : 'profile.emailAddress')}
        icon="mail"
        placeholder={t('profile.emailExample')}
        value={email}
        onChangeText={handleChangeText}
        onSubmitEditing={() => request.mutate()}
        hint={t(currentEmail ? 'profile.newEmailHint' : 'profile.emailHint')}
        error={request.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoFocus={!currentEmail}
      />
    </Screen>
  );
}
