import Constants from 'expo-constants';
import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import {
  Button,
  Card,
  ConfirmSheet,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useProfile } from '../../hooks/useProfile';
import { LANGUAGE_OPTIONS, changeLanguage } from '../../lib/language';
import { signOut } from '../../lib/session';
import { usePaymentsStore } from '../../lib/stores/paymentsStore';
import { usePreferencesStore } from '../../lib/stores/preferencesStore';
import { spacing } from '../../theme';
import { SettingRow } from './SettingRow';

const ICON_BY_THEME = { dark: 'moon', light: 'sun', system: 'smartphone' };

const MENU = [
  {
    section: 'myNumber',
    tone: 'primary',
    iconByScreen: {
      Usage: 'bar-chart-2',
      EmergencyCredit: 'life-buoy',
      Renewals: 'repeat',
      BalanceProtection: 'shield',
    },
  },
  {
    section: 'household',
    tone: 'info',
    iconByScreen: { Family: 'users', LinkedNumbers: 'link', Broadband: 'wifi' },
  },
  {
    section: 'shop',
    tone: 'success',
    iconByScreen: { SimOrders: 'truck', NumberSearch: 'hash', Stores: 'map-pin' },
  },
];

function SignOutButton() {
  const { t } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnresolvedPayment = usePaymentsStore((state) => Object.keys(state.payments).length > 0);
  return (
    <>
      <Button
        variant="danger"
        icon="log-out"
        label={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          message={t(
            hasUnresolvedPayment ? 'account.signOutWithPayment' : 'account.signOutMessage',
          )}
          confirmLabel={t('account.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function AccountScreen() {
  const { t, language, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const { ownMsisdn } = useActiveNumber();
  const profile = useProfile().data;
  const theme = usePreferencesStore((state) => state.theme);
  const themeOptions = Object.entries(ICON_BY_THEME).map(([value, icon]) => ({
    value,
    icon,
    label: t(`account.themes.${value}`),
  }));

  const renderLink = (screenName, icon, tone) => (
    <ListRow
      key={screenName}
      icon={icon}
      tone={tone}
      title={t(`account.links.${screenName}`)}
      onPress={() => openScreen(screenName)}
    />
  );

  return (
    <Screen isTab eyebrow={t('common.appName')} title={t('tabs.Account')}>
      <Card style={{ paddingVertical: spacing.xs }}>
        <ListRow
          leading={<Avatar name={profile?.name} size={52} isOwn />}
          title={profile?.name ?? t('account.myProfile')}
          subtitle={formatMsisdn(ownMsisdn)}
          onPress={() => openScreen('Profile')}
        />
      </Card>
      {MENU.map(({ section, tone, iconByScreen }) => (
        <Section key={section} title={t(`account.sections.${section}`)}>
          <ListGroup>
            {Object.entries(iconByScreen).map(([screenName, icon]) =>
              renderLink(screenName, icon, tone),
            )}
          </ListGroup>
        </Section>
      ))}
      <Section title={t('account.sections.settings')}>
        <ListGroup>
          <SettingRow
            icon="globe"
            tone="violet"
            title={t('account.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={changeLanguage}
          />
          <SettingRow
            icon={ICON_BY_THEME[theme]}
            tone="violet"
            title={t('account.theme')}
            options={themeOptions}
            value={theme}
            onChange={(nextTheme) => usePreferencesStore.setState({ theme: nextTheme })}
          />
          {renderLink('Security', 'lock', 'violet')}
        </ListGroup>
      </Section>
      <SignOutButton />
      <Text variant="secondary" align="center">
        {t('account.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
