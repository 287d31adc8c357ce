import { useState } from 'react';
import { PersonCard } from '../../components/PersonCard';
import { RemovalSheet } from '../../components/RemovalSheet';
import { TextSettingRow } from '../../components/TextSettingRow';
import { Button, EmptyState, ListGroup, ListRow, Screen, showToast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { removeLink, renameLink } from '../../lib/api/linksClient';
import { deleteCachedLink, upsertCachedLink } from './linkCache';
import { useLinkLimits, useLinks } from './useLinks';
import { useOpenScreenForNumber } from './useOpenScreenForNumber';

const ICON_BY_SCREEN = { Home: 'pie-chart', Usage: 'bar-chart-2', TopUp: 'zap', Packs: 'package' };

function RemoveLinkButton({ link, onRemoved }) {
  const { t } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleRemoved() {
    onRemoved();
    await deleteCachedLink(link.msisdn);
    showToast(t('family.removed'));
  }

  return (
    <>
      <Button
        variant="danger"
        icon="user-minus"
        label={t('family.removeLink')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <RemovalSheet
          title={t('family.removeTitle', { name: link.nickname })}
          message={t('family.removeMessage')}
          confirmLabel={t('common.remove')}
          onRemove={() => removeLink(link.id)}
          onRemoved={handleRemoved}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function LinkDetails({ link, onRemoved }) {
  const { t, formatDate } = useFormat();
  const { maxNicknameLength } = useLinkLimits();
  const openScreenForNumber = useOpenScreenForNumber(link.msisdn);
  return (
    <>
      <PersonCard
        name={link.nickname}
        msisdn={link.msisdn}
        caption={t('family.linkedOn', { date: formatDate(link.verifiedAt) })}
      />
      <ListGroup>
        {Object.entries(ICON_BY_SCREEN).map(([screenName, icon]) => (
          <ListRow
            key={screenName}
            icon={icon}
            title={t(`family.actions.${screenName}`)}
            onPress={() => openScreenForNumber(screenName)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <TextSettingRow
          icon="edit-2"
          tone="violet"
          title={t('family.nickname')}
          hint={t('family.nicknameHint')}
          value={link.nickname}
          maxLength={maxNicknameLength}
          onSave={async (nickname) => upsertCachedLink(await renameLink(link.id, nickname))}
        />
      </ListGroup>
      <RemoveLinkButton link={link} onRemoved={onRemoved} />
    </>
  );
}

export function LinkedNumberScreen({ route, navigation }) {
  const { t } = useFormat();
  const link = useLinks().data?.find(({ id }) => id === route.params.linkId);
  return (
    <Screen title={t('family.linkedNumber')}>
      {link ? (
        <LinkDetails link={link} onRemoved={navigation.goBack} />
      ) : (
        <EmptyState
          icon="user-x"
          title={t('family.removed')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
