import { useState } from 'react';
import { Logo } from '../../components/Flower';
import { PhoneNumberField } from '../../components/PhoneNumberField';
import { Button, Column, Notice, Row, Screen, Text } from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { requestOtp } from '../../lib/api/authClient';
import { LANGUAGE_OPTIONS, changeLanguage } from '../../lib/language';
import { spacing } from '../../theme';

export function SignInScreen({ navigation }) {
  const { t, language } = useFormat();
  const [number, setNumber] = useState('');
  const otherLanguage = LANGUAGE_OPTIONS.find(({ value }) => value !== language);
  const request = useCodeRequest(
    () => requestOtp({ msisdn: number }),
    (response) => navigation.navigate('SignInCode', { typedNumber: number, ...response }),
  );

  function handleChangeText(text) {
    setNumber(text);
    request.reset();
  }

  const header = (
    <Row gap="md">
      <Logo />
      <Text variant="heading" style={{ flex: 1 }}>
        {t('common.appName')}
      </Text>
      <Button
        variant="outline"
        isCompact
        icon="globe"
        label={otherLanguage.label}
        onPress={() => changeLanguage(otherLanguage.value)}
      />
    </Row>
  );
  const footer = (
    <Button
      label={t('auth.sendCode')}
      isDisabled={!number.trim()}
      isLoading={request.isPending}
      onPress={request.mutate}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Column gap="xs" style={{ marginTop: spacing.xxl, marginBottom: spacing.md }}>
        <Text variant="title" role="heading">
          {t('auth.signIn')}
        </Text>
        <Text tone="secondary">{t('auth.signInHint')}</Text>
      </Column>
      <PhoneNumberField
        value={number}
        onChangeText={handleChangeText}
        onSubmitEditing={() => request.mutate()}
        error={request.error?.message}
        autoComplete="tel"
        autoFocus
      />
      <Notice icon="shield" message={t('auth.neverShare')} />
    </Screen>
  );
}
