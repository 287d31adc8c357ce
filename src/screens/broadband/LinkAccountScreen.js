import { useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { OtpForm } from '../../components/OtpForm';
import { Button, Card, IconBadge, Row, Screen, Text, TextField } from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { linkBroadband, requestBroadbandLinkCode } from '../../lib/api/broadbandClient';

/** `contactLastDigits` is undefined if the code comes from an earlier request. */
function CodeEntry({
  accountNo,
  contactLastDigits,
  resendAfterSeconds,
  onLinked,
  onChangeAccount,
}) {
  const { t } = useFormat();
  const recipientLabel = contactLastDigits
    ? `09 ••• ••• ${contactLastDigits}`
    : t('broadband.contactNumber');
  return (
    <Screen title={t('broadband.title')}>
      <OtpForm
        recipientLabel={recipientLabel}
        resendAfterSeconds={resendAfterSeconds}
        onVerify={async (code) => onLinked(await linkBroadband(accountNo, code))}
        onResend={() => requestBroadbandLinkCode(accountNo)}
      />
      <Button variant="link" label={t('broadband.changeAccountNo')} onPress={onChangeAccount} />
      <DiscardGuard hasInput />
    </Screen>
  );
}

export function LinkAccountScreen({ onLinked }) {
  const { t } = useFormat();
  const [accountNoText, setAccountNoText] = useState('');
  const [sentCode, setSentCode] = useState(null);
  const codeRequest = useCodeRequest(() => requestBroadbandLinkCode(accountNoText), setSentCode);
  const hasInput = accountNoText.trim() !== '';

  if (sentCode) {
    return (
      <CodeEntry
        accountNo={accountNoText}
        {...sentCode}
        onLinked={onLinked}
        onChangeAccount={() => setSentCode(null)}
      />
    );
  }

  function changeAccountNo(text) {
    codeRequest.reset();
    setAccountNoText(text);
  }

  const footer = (
    <Button
      label={t('auth.sendCode')}
      isDisabled={!hasInput}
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
      <DiscardGuard hasInput={hasInput} />
    </Screen>
  );
}
