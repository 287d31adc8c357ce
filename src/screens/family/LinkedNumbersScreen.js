import { Avatar } from '../../components/Avatar';
import { Button, ListGroup, ListRow, QueryView, Screen, Section } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { LinkCapacityCard } from './LinkCapacityCard';
import { Managers, useManagers } from './Managers';
import { NoLinksState } from './NoLinksState';
import { useLinkLimits, useLinks } from './useLinks';

function LinkList({ links }) {
  const { t, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  return (
    <Section title={t('family.managedByMe')}>
      <ListGroup>
        {links.map(({ id, msisdn, nickname }) => (
          <ListRow
            key={id}
            leading={<Avatar name={nickname} msisdn={msisdn} />}
            title={nickname}
            subtitle={formatMsisdn(msisdn)}
            onPress={() => openScreen('LinkedNumber', { linkId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function LinkedNumbersScreen({ navigation }) {
  const { t } = useFormat();
  const query = useLinks({ refetchOnMount: 'always' });
  const managersQuery = useManagers();
  const linkCount = query.data?.length;
  const { isFull } = useLinkLimits(linkCount);

  const footer = linkCount > 0 && !isFull && (
    <Button
      icon="plus"
      label={t('family.addLink')}
      onPress={() => navigation.navigate('AddLink')}
    />
  );
  return (
    <Screen
      title={t('account.links.LinkedNumbers')}
      footer={footer}
      onRefresh={() => Promise.all([query.refetch(), managersQuery.refetch()])}
    >
      <QueryView query={query} skeletonHeights={[132, 136, 72]}>
        {(links) => (
          <>
            {links.length > 0 && <LinkCapacityCard links={links} />}
            {links.length > 0 ? <LinkList links={links} /> : <NoLinksState />}
            <Managers query={managersQuery} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
