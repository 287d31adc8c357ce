import { PersonCard } from '../../components/PersonCard';
import { TextSettingRow } from '../../components/TextSettingRow';
import { ListGroup, ListRow, QueryView, Screen, Section } from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useProfile } from '../../hooks/useProfile';
import { updateProfile } from '../../lib/api/profileClient';
import { LANGUAGE_OPTIONS, changeLanguage } from '../../lib/language';
import { SettingRow } from '../account/SettingRow';
import { AltNumbers } from './AltNumbers';
import { formatEmail } from './formatEmail';
import { updateCachedProfile } from './profileCache';

async function saveName(name) {
  const profile = await updateProfile({ name });
  updateCachedProfile(() => profile);
}

function ProfileDetails({ profile }) {
  const { t, language, formatDate } = useFormat();
  const { openScreen } = useOpenScreen();
  const limits = useAppConfig().data?.profile;
  return (
    <>
      <PersonCard
        isOwn
        name={profile.name}
        msisdn={profile.msisdn}
        caption={t('profile.joinedOn', { date: formatDate(profile.createdAt) })}
      />
      <ListGroup>
        <TextSettingRow
          icon="user"
          title={t('profile.name')}
          value={profile.name}
          emptyLabel={t('profile.addName')}
          allowsEmpty
          maxLength={limits?.maxNameLength}
          autoComplete="name"
          onSave={saveName}
        />
        <ListRow
          icon="mail"
          title={t('profile.email')}
          subtitle={profile.email ? formatEmail(profile.email) : t('profile.addEmail')}
          onPress={() => openScreen('Email')}
        />
        <SettingRow
          icon="globe"
          title={t('account.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
        />
        <ListRow
          icon="gift"
          title={t('profile.referralCode')}
          subtitle={profile.referralCode}
          onPress={() => openScreen('Invite')}
        />
      </ListGroup>
      <AltNumbers altNumbers={profile.altNumbers} />
      <Section title={t('tabs.Account')}>
        <ListGroup>
          <ListRow
            icon="trash-2"
            tone="danger"
            title={t('profile.deleteAccount')}
            onPress={() => openScreen('DeleteAccount')}
          />
        </ListGroup>
      </Section>
    </>
  );
}

export function ProfileScreen() {
  const { t } = useFormat();
  const query = useProfile();
  return (
    <Screen title={t('account.myProfile')} onRefresh={query.refetch}>
      <QueryView query={query} skeletonHeights={[118, 270, 96]}>
        {(profile) => <ProfileDetails profile={profile} />}
      </QueryView>
    </Screen>
  );
}
