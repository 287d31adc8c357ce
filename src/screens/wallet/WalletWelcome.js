import { Button, ListGroup, ListRow, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { spacing } from '../../theme';
import { WalletHero } from './WalletHero';

const BENEFITS = [
  { key: 'send', icon: 'send', tone: 'info' },
  { key: 'topUp', icon: 'smartphone', tone: 'primary' },
  { key: 'cash', icon: 'map-pin', tone: 'success' },
];

export function WalletWelcome() {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  return (
    <>
      <WalletHero style={{ paddingVertical: spacing.xl }}>
        <Text variant="title">{t('wallet.welcome.title')}</Text>
        <Text tone="secondary">{t('wallet.welcome.message')}</Text>
        <Button
          label={t('wallet.open.action')}
          onPress={() => openScreen('OpenWallet')}
          style={{ marginTop: spacing.md }}
        />
      </WalletHero>
      <ListGroup>
        {BENEFITS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`wallet.welcome.${key}.title`)}
            subtitle={t(`wallet.welcome.${key}.subtitle`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
