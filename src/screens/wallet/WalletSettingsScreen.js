import { useState } from 'react';
import {
  Card,
  ListGroup,
  ListRow,
  ProgressBar,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { setIsBalanceHidden, useIsBalanceHidden } from '../../lib/balanceVisibility';
import { ChangePinSheet } from './ChangePinSheet';
import { WalletGate } from './WalletGate';
import { WalletHero } from './WalletHero';

function DailyLimit({ remainingMMK, limitMMK }) {
  const { t, formatMoney } = useFormat();
  return (
    <Section title={t('wallet.settings.limit')}>
      <Card gap="sm">
        <Text variant="rowTitle">
          {t('wallet.settings.limitLeft', { amount: formatMoney(remainingMMK) })}
        </Text>
        <ProgressBar tone="gold" fraction={remainingMMK / limitMMK} />
        <Text variant="secondary">
          {t('wallet.settings.limitHint', { amount: formatMoney(limitMMK) })}
        </Text>
      </Card>
    </Section>
  );
}

function WalletSettings({ title, wallet, config }) {
  const { t, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const isBalanceHidden = useIsBalanceHidden();
  const [isChangingPin, setIsChangingPin] = useState(false);
  return (
    <Screen title={title}>
      <WalletHero style={{ gap: 0 }}>
        <Text variant="heading">{wallet.name}</Text>
        <Text tone="secondary">{formatMsisdn(wallet.msisdn)}</Text>
      </WalletHero>
      <DailyLimit
        remainingMMK={wallet.remainingDailyLimitMMK}
        limitMMK={config.wallet.dailyLimitMMK}
      />
      <Section title={t('wallet.settings.security')}>
        <ListGroup>
          <SwitchRow
            icon="eye-off"
            tone="gold"
            title={t('wallet.hideBalance')}
            value={isBalanceHidden}
            onChange={setIsBalanceHidden}
          />
          <ListRow
            icon="key"
            title={t('wallet.pin.change')}
            onPress={() => setIsChangingPin(true)}
          />
          <ListRow
            icon="help-circle"
            tone="violet"
            title={t('wallet.pin.reset')}
            subtitle={t('wallet.pin.resetHint')}
            onPress={() => openScreen('WalletPinReset')}
          />
          <ListRow
            icon="shield"
            tone="info"
            title={t('wallet.freeze.title')}
            subtitle={t(wallet.isFrozen ? 'wallet.statuses.frozen' : 'wallet.freeze.hint')}
            onPress={() => openScreen('WalletFreeze')}
          />
        </ListGroup>
      </Section>
      {isChangingPin && <ChangePinSheet onClose={() => setIsChangingPin(false)} />}
    </Screen>
  );
}

export function WalletSettingsScreen() {
  const { t } = useFormat();
  return (
    <WalletGate title={t('wallet.settings.title')}>
      {(props) => <WalletSettings {...props} />}
    </WalletGate>
  );
}
