import { useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FactList } from '../../components/FactList';
import { PhoneNumberField } from '../../components/PhoneNumberField';
import { Button, ChipGroup, Screen, Section, TextField } from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { requestLinkCode } from '../../lib/api/linksClient';
import { useLinkLimits } from './useLinks';

const SUGGESTED_NICKNAMES = ['mother', 'father', 'son', 'daughter', 'work'];

export function AddLinkScreen({ navigation }) {
  const { t } = useFormat();
  const { maxNicknameLength } = useLinkLimits();
  const [number, setNumber] = useState('');
  const [nickname, setNickname] = useState('');
  const request = useCodeRequest(
    () => requestLinkCode(number),
    (response) =>
      navigation.navigate('AddLinkCode', { typedNumber: number, nickname, ...response }),
  );

  function handleChangeNumber(text) {
    setNumber(text);
    request.reset();
  }

  const suggestions = SUGGESTED_NICKNAMES.map((key) => t(`family.suggestions.${key}`));
  const facts = [
    { icon: 'check', tone: 'success', text: t('family.facts.see') },
    { icon: 'check', tone: 'success', text: t('family.facts.buy') },
    { icon: 'eye-off', tone: 'secondary', text: t('family.facts.private') },
    { icon: 'shield', tone: 'secondary', text: t('family.facts.revocable') },
  ];
  const footer = (
    <Button
      label={t('auth.sendCode')}
      isDisabled={!number.trim() || !nickname.trim()}
      isLoading={request.isPending}
      onPress={request.mutate}
    />
  );
  return (
    <Screen title={t('family.addLink')} footer={footer}>
      <PhoneNumberField
        value={number}
        onChangeText={handleChangeNumber}
        hint={t('family.numberHint')}
        error={request.error?.message}
        hasContactPicker
      />
      <TextField
        label={t('family.nickname')}
        icon="user"
        placeholder={t('family.nicknameHint')}
        value={nickname}
        onChangeText={setNickname}
        maxLength={maxNicknameLength}
        autoCapitalize="words"
      />
      <ChipGroup
        label={t('family.suggestedNicknames')}
        options={suggestions.map((label) => ({ label, value: label }))}
        value={nickname}
        onChange={setNickname}
      />
      <Section title={t('family.factsTitle')}>
        <FactList facts={facts} />
      </Section>
      <DiscardGuard hasInput={number.trim() !== ''} />
    </Screen>
  );
}
