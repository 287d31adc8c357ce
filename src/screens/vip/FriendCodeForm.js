import { useState } from 'react';
import { Button, Card, Column, Text, TextField } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useEnterReferralCode } from './referralQueries';

const MAX_TYPED_CODE_LENGTH = 32;

/** `initialCode` comes from an invitation link; it is sent only after a tap. */
export function FriendCodeForm({ summary: { terms, entryDeadline }, initialCode = '' }) {
  const { t, formatData, formatTimeLeft } = useFormat();
  const [code, setCode] = useState(initialCode);
  const mutation = useEnterReferralCode();
  const canSubmit = code.trim() !== '' && !mutation.isPending;
  const submit = () => canSubmit && mutation.mutate(code);

  function handleChange(text) {
    setCode(text);
    if (mutation.isError) mutation.reset();
  }

  return (
    <Card>
      <Column>
        <Text variant="rowTitle" role="heading">
          {t('referral.entryTitle')}
        </Text>
        <Text variant="secondary">
          {t('referral.entryMessage', {
            data: formatData(terms.rewardDataMB),
            timeLeft: formatTimeLeft(entryDeadline),
          })}
        </Text>
      </Column>
      <TextField
        label={t('referral.friendCode')}
        icon="gift"
        value={code}
        error={mutation.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        maxLength={MAX_TYPED_CODE_LENGTH}
        returnKeyType="done"
        onChangeText={handleChange}
        onSubmitEditing={submit}
      />
      <Button
        variant={initialCode ? 'primary' : 'outline'}
        label={t('referral.useCode')}
        isLoading={mutation.isPending}
        isDisabled={!canSubmit}
        onPress={submit}
      />
    </Card>
  );
}
