import { StyleSheet, View } from 'react-native';
import { Column, IconBadge, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { brand, radius, spacing } from '../../theme';

const DEFAULT_APPEARANCE = { icon: 'bell', tone: 'info' };

const APPEARANCE_BY_TYPE = {
  moneyReceived: { icon: 'arrow-down-left', tone: 'success' },
  lowData: { icon: 'wifi', tone: 'warning' },
  noData: { icon: 'wifi-off', tone: 'danger' },
  packExpiry: { icon: 'clock', tone: 'warning' },
  balanceExpiry: { icon: 'clock', tone: 'warning' },
  renewal: { icon: 'repeat', tone: 'primary' },
  orderProgress: { icon: 'truck', tone: 'info' },
  prize: { icon: 'gift', tone: 'violet' },
  newDevice: { icon: 'smartphone', tone: 'danger' },
  linkCreated: { icon: 'link', tone: 'info' },
  linkRevoked: { icon: 'user-x', tone: 'info' },
};

export function InboxRow({ entry, onPress }) {
  const { t, localize, formatTime } = useFormat();
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconBadge {...(APPEARANCE_BY_TYPE[entry.type] ?? DEFAULT_APPEARANCE)} />
      <Column isFlexible>
        <Row align="baseline">
          <Text variant="rowTitle" style={styles.text}>
            {localize(entry, 'title')}
          </Text>
          <Text variant="caption" tone={entry.isRead ? 'secondary' : 'primary'} style={styles.time}>
            {formatTime(entry.createdAt)}
          </Text>
        </Row>
        <Row>
          <Text variant="secondary" tone={entry.isRead ? 'secondary' : 'text'} style={styles.text}>
            {localize(entry, 'body')}
          </Text>
          {!entry.isRead && <View role="img" aria-label={t('inbox.unread')} style={styles.dot} />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  time: { flexShrink: 0 },
  dot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: brand.orange },
});
