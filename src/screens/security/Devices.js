import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { RemovalSheet } from '../../components/RemovalSheet';
import {
  Button,
  Card,
  Column,
  IconBadge,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Section,
  Text,
  showToast,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { fetchSessions, revokeOtherSessions, revokeSession } from '../../lib/api/authClient';
import { removeCachedItems } from '../../lib/cachedLists';
import { radius } from '../../theme';

const SESSIONS_KEY = ['sessions'];

export function useSessions() {
  return useQuery({ queryKey: SESSIONS_KEY, queryFn: fetchSessions, refetchOnMount: 'always' });
}

function DeviceSummary({ otherCount }) {
  const { t } = useFormat();
  const tone = otherCount === 0 ? 'success' : 'info';
  return (
    <Card tone={tone} style={{ borderRadius: radius.hero }}>
      <Row gap="lg">
        <IconBadge icon="shield" tone={tone} size={52} isSolid />
        <Column isFlexible>
          <Text variant="rowTitle">
            {otherCount === 0
              ? t('security.onlyThisPhone')
              : t('security.otherDevices', { count: otherCount })}
          </Text>
          <Text variant="secondary">
            {t(otherCount === 0 ? 'security.onlyThisPhoneHint' : 'security.otherDevicesHint')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

/** `isTarget(session)` selects the sessions that `onRemove` revokes. */
function SignOutSheet({ isTarget, ...props }) {
  const { t } = useFormat();

  function handleRemoved() {
    removeCachedItems(SESSIONS_KEY, isTarget);
    showToast(t('security.signedOut'));
  }

  return (
    <RemovalSheet
      message={t('security.signOutMessage')}
      confirmLabel={t('security.signOut')}
      onRemoved={handleRemoved}
      {...props}
    />
  );
}

function DeviceRow({ session }) {
  const { t, formatDay, formatDayAndTime } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = session.deviceName ?? t('security.unknownDevice');
  if (session.isCurrent) {
    return (
      <ListRow
        icon="smartphone"
        tone="success"
        title={t('security.thisPhone')}
        subtitle={session.deviceName}
      />
    );
  }

  const history = [
    t('security.signedInAt', { time: formatDayAndTime(session.createdAt) }),
    t('security.lastUsedOn', { day: formatDay(session.lastUsedAt) }),
  ];
  return (
    <>
      <ListRow
        icon="smartphone"
        tone="info"
        title={name}
        subtitle={history.join('\n')}
        trailing={
          <IconButton
            icon="log-out"
            tone="danger"
            label={`${t('security.signOut')}: ${name}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <SignOutSheet
          title={t('security.signOutTitle', { name })}
          isTarget={({ id }) => id === session.id}
          onRemove={() => revokeSession(session.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function Devices({ sessions }) {
  const { t } = useFormat();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOther = (session) => !session.isCurrent;
  const otherSessions = sessions.filter(isOther);
  const sortedSessions = [...sessions.filter((session) => session.isCurrent), ...otherSessions];
  return (
    <>
      <DeviceSummary otherCount={otherSessions.length} />
      <Section title={t('security.devices')}>
        <ListGroup>
          {sortedSessions.map((session) => (
            <DeviceRow key={session.id} session={session} />
          ))}
        </ListGroup>
        {otherSessions.length > 0 && (
          <Button
            variant="danger"
            label={t('security.signOutOthers')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Section>
      {isConfirming && (
        <SignOutSheet
          title={t('security.signOutOthersTitle')}
          isTarget={isOther}
          onRemove={revokeOtherSessions}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
