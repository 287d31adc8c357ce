import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { OtpForm } from '../../components/OtpForm';
import { Button, Card, IconBadge, Row, Screen, Text, TextField } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { linkBroadband, requestBroadbandLinkCode } from '../../lib/api/broadbandClient';

export function LinkAccountScreen({ onLinked }) {
  const { t } = useFormat();
  const [accountNoText, setAccountNoText] = useState('');
  const codeRequest = useMutation({ mutationFn: () => requestBroadbandLinkCode(accountNoText) });

  if (codeRequest.isSuccess) {
    const { accountNo, contactLastDigits, resendAfterSeconds } = codeRequest.data;
    return (
      <Screen title={t('broadband.title')}>
        <OtpForm
          recipientLabel={`09 ••• ••• ${contactLastDigits}`}
          resendAfterSeconds={resendAfterSeconds}
          onVerify={async (code) => onLinked(await linkBroadband(accountNo, code))}
          onResend={() => requestBroadbandLinkCode(accountNo)}
        />
        <Button variant="link" label={t('broadband.changeAccountNo')} onPress={codeRequest.reset} />
      </Screen>
    );
  }

  function changeAccountNo(text) {
    codeRequest.reset();
    setAccountNoText(text);
  }

  const footer = (
    <Button
      label={t('broadband.sendCode')}
      isDisabled={accountNoText.trim() === ''}
      isLoading={codeRequest.isPending}
      onPress={codeRequest.mutate}
    />
  );
  return (
    <Screen title={t('broadband.title')} footer={footer}>
      <Card tone="violet">
        <Row gap="md">
          <IconBadge icon="wifi" tone="violet" isSolid />
          <Text variant="heading">{t('broadband.linkTitle')}</Text>
        </Row>
        <Text>{t('broadband.linkMessage')}</Text>
      </Card>
      <TextField
        label={t('broadband.accountNo')}
        icon="hash"
        autoCapitalize="characters"
        autoComplete="off"
        readOnly={codeRequest.isPending}
        value={accountNoText}
        onChangeText={changeAccountNo}
        hint={t('broadband.accountNoHint')}
        error={codeRequest.error?.message}
      />
    </Screen>
  );
}
