import { useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Button, ListGroup, Screen, TextField } from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useProfile';
import { removeEmail, requestEmailCode } from '../../lib/api/profileClient';
import { formatEmail } from './formatEmail';
import { updateCachedProfile } from './profileCache';
import { VerifiedContactRow } from './VerifiedContactRow';

function CurrentEmail({ email }) {
  const { t } = useFormat();
  return (
    <ListGroup>
      <VerifiedContactRow
        icon="mail"
        contact={formatEmail(email)}
        removalTitle={t('profile.removeEmailTitle')}
        onRemove={removeEmail}
        onRemoved={() => updateCachedProfile(() => ({ email: null }))}
      />
    </ListGroup>
  );
}

export function EmailScreen({ navigation }) {
  const { t } = useFormat();
  const currentEmail = useProfile().data?.email;
  const [email, setEmail] = useState('');
  const hasInput = email.trim() !== '';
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
      isDisabled={!hasInput}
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
        onSubmitEditing={() => hasInput && !request.isPending && request.mutate()}
        hint={t(currentEmail ? 'profile.newEmailHint' : 'profile.emailHint')}
        error={request.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoFocus={!currentEmail}
      />
      <DiscardGuard hasInput={hasInput} />
    </Screen>
  );
}
