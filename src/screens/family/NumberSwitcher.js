import { useState } from 'react';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { SwitcherSheet } from './SwitcherSheet';
import { useLinks } from './useLinks';

/** The active number in Home's header. It reads the links from Home's response, with no request. */
export function NumberSwitcher({ home, greeting }) {
  const { t, formatMsisdn } = useFormat();
  const { msisdn } = useActiveNumber();
  const links = useLinks({ enabled: false }).data ?? [];
  const [isOpen, setIsOpen] = useState(false);

  const activeLink = links.find((link) => link.msisdn === msisdn);
  const caption = activeLink ? t('family.viewing', { name: activeLink.nickname }) : greeting;
  return (
    <>
      <Touchable
        label={`${t('family.switchNumber')}: ${caption}, ${formatMsisdn(msisdn)}`}
        onPress={() => setIsOpen(true)}
        style={{ justifyContent: 'center' }}
      >
        <Text variant="secondary" tone={activeLink && 'primary'} numberOfLines={1}>
          {caption}
        </Text>
        <Row gap={null}>
          <Text variant="rowTitle" numberOfLines={1} adjustsFontSizeToFit>
            {formatMsisdn(msisdn)}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Row>
      </Touchable>
      {isOpen && (
        <SwitcherSheet links={links} userName={home?.userName} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
