import { FactList } from '../../components/FactList';
import { Button, ErrorNotice, Notice, Screen, Section } from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { requestDeletionCode } from '../../lib/api/profileClient';

const CONSEQUENCES = [
  { section: 'erased', icon: 'x', tone: 'danger', keys: ['profile', 'links', 'wallet'] },
  { section: 'kept', icon: 'check', tone: 'success', keys: ['sim', 'history'] },
];

export function DeleteAccountScreen({ navigation }) {
  const { t } = useFormat();
  const request = useCodeRequest(requestDeletionCode, (response) =>
    navigation.navigate('DeleteAccountCode', response),
  );
  const footer = (
    <>
      <ErrorNotice error={request.error} />
      <Button
        variant="danger"
        label={t('profile.sendDeletionCode')}
        isLoading={request.isPending}
        onPress={request.mutate}
      />
    </>
  );
  return (
    <Screen title={t('profile.deleteAccount')} footer={footer}>
      <Notice tone="warning" message={t('profile.deletionConditions')} />
      {CONSEQUENCES.map(({ section, icon, tone, keys }) => (
        <Section key={section} title={t(`profile.${section}.title`)}>
          <FactList
            facts={keys.map((key) => ({ icon, tone, text: t(`profile.${section}.${key}`) }))}
          />
        </Section>
      ))}
    </Screen>
  );
}
