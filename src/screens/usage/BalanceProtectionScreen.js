import { useMutation, useQuery } from '@tanstack/react-query';
import {
  Card,
  Column,
  DetailRows,
  ErrorNotice,
  IconBadge,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { fetchBalanceProtection, updateBalanceProtection } from '../../lib/api/usageClient';
import { PERSISTED, queryClient } from '../../lib/queryCache';

const APPEARANCE_BY_STATE = {
  on: { icon: 'shield', tone: 'success' },
  off: { icon: 'shield-off', tone: 'primary' },
};

function StatusCard({ isEnabled }) {
  const { t } = useFormat();
  const state = isEnabled ? 'on' : 'off';
  const { icon, tone } = APPEARANCE_BY_STATE[state];
  return (
    <Card tone={tone} style={{ alignItems: 'center' }}>
      <IconBadge icon={icon} tone={tone} size={60} isSolid />
      <Column gap="xs" aria-live="polite">
        <Text variant="heading" align="center">
          {t(`usage.protection.${state}Title`)}
        </Text>
        <Text align="center">{t(`usage.protection.${state}Message`)}</Text>
      </Column>
    </Card>
  );
}

function Rates({ isEnabled }) {
  const { t, formatMoney } = useFormat();
  const ratesMMK = useAppConfig().data?.usageRatesMMK;
  if (!ratesMMK) return null;

  const rows = Object.entries(ratesMMK).map(([field, rateMMK]) => {
    const label = t(`common.allowances.${field}`);
    if (isEnabled && field === 'dataMB')
      return { label, value: t('usage.protection.paused'), tone: 'success' };
    return { label, value: t(`usage.rates.${field}`, { price: formatMoney(rateMMK) }) };
  });
  return (
    <Section title={t('usage.protection.ratesTitle')}>
      <Card>
        <DetailRows rows={rows} />
      </Card>
    </Section>
  );
}

function ProtectionSwitch({ isEnabled, queryKey }) {
  const { t } = useFormat();
  const update = useMutation({
    mutationFn: updateBalanceProtection,
    // A read that began earlier would overwrite the new value.
    onMutate: () => queryClient.cancelQueries({ queryKey }),
    onSuccess: (protection) => queryClient.setQueryData(queryKey, protection),
  });
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('usage.protection.switchLabel')}
          subtitle={t('usage.protection.switchHint')}
          value={update.isPending ? update.variables : isEnabled}
          isDisabled={update.isPending}
          onChange={update.mutate}
        />
      </ListGroup>
      <ErrorNotice error={update.error} />
    </>
  );
}

export function BalanceProtectionScreen() {
  const { t, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const { msisdn, isOwn } = useActiveNumber();
  const queryKey = ['balanceProtection', { msisdn }];
  const query = useQuery({ queryKey, queryFn: () => fetchBalanceProtection(msisdn), ...PERSISTED });

  return (
    <Screen
      title={t('usage.protection.title')}
      eyebrow={!isOwn && formatMsisdn(msisdn)}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[180, 68, 140]}>
        {({ isEnabled }) => (
          <>
            <StatusCard isEnabled={isEnabled} />
            {isOwn ? (
              <ProtectionSwitch isEnabled={isEnabled} queryKey={queryKey} />
            ) : (
              <Notice message={t('usage.protection.holderOnly')} />
            )}
            <Rates isEnabled={isEnabled} />
            <ListGroup>
              <ListRow
                icon="package"
                title={t('home.buyPack')}
                subtitle={t('usage.packsCostLess')}
                onPress={() => openScreen('Packs')}
              />
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
