import { Button, ListGroup, ListRow, Screen, Section, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { ArrivalNotice } from './ArrivalNotice';
import { WalletGate } from './WalletGate';
import { WalletHero } from './WalletHero';

const STEPS = [
  { key: 'visit', icon: 'map-pin', tone: 'primary' },
  { key: 'pay', icon: 'download', tone: 'gold' },
  { key: 'check', icon: 'check-circle', tone: 'success' },
];

function AddMoney({ title, wallet, config }) {
  const { t, formatMoney, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const amount = formatMoney(config.cash.maxDepositMMK);
  return (
    <Screen
      title={title}
      footer={
        <Button icon="map-pin" label={t('wallet.findStore')} onPress={() => openScreen('Stores')} />
      }
    >
      <ArrivalNotice />
      <WalletHero>
        <Text tone="secondary">{t('wallet.addMoney.number')}</Text>
        <Text variant="title">{formatMsisdn(wallet.msisdn)}</Text>
        <Text variant="rowTitle">{wallet.name}</Text>
      </WalletHero>
      <Section title={t('wallet.addMoney.steps')}>
        <ListGroup>
          {STEPS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`wallet.addMoney.${key}.title`)}
              subtitle={t(`wallet.addMoney.${key}.subtitle`, { amount })}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}

export function AddMoneyScreen() {
  const { t } = useFormat();
  return (
    <WalletGate title={t('wallet.addMoney.title')}>{(props) => <AddMoney {...props} />}</WalletGate>
  );
}
