import { Avatar } from '../../components/Avatar';
import { ListGroup, ListRow, RadioGroup, Sheet } from '../../components/ui';
import { setActiveNumber, useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useLinkLimits } from './useLinks';

export function SwitcherSheet({ links, userName, onClose }) {
  const { t, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const { msisdn: activeMsisdn, ownMsisdn } = useActiveNumber();
  const { isFull } = useLinkLimits(links.length);

  const buildOption = (msisdn, label, avatarProps) => ({
    value: msisdn,
    label,
    subtitle: formatMsisdn(msisdn),
    leading: <Avatar msisdn={msisdn} {...avatarProps} />,
  });
  const options = [
    buildOption(ownMsisdn, t('family.myNumber'), { name: userName, isOwn: true }),
    ...links.map(({ msisdn, nickname }) => buildOption(msisdn, nickname, { name: nickname })),
  ];

  function selectNumber(msisdn) {
    onClose();
    setActiveNumber(msisdn);
  }

  function closeAndOpen(screenName) {
    onClose();
    openScreen(screenName);
  }

  return (
    <Sheet title={t('family.switchNumber')} onClose={onClose}>
      <RadioGroup
        label={t('family.switchNumber')}
        options={options}
        value={activeMsisdn}
        onChange={selectNumber}
      />
      <ListGroup>
        {!isFull && (
          <ListRow
            icon="user-plus"
            title={t('family.addLink')}
            subtitle={links.length === 0 && t('family.addLinkHint')}
            onPress={() => closeAndOpen('AddLink')}
          />
        )}
        {links.length > 0 && (
          <ListRow
            icon="users"
            title={t('account.links.Family')}
            onPress={() => closeAndOpen('Family')}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
