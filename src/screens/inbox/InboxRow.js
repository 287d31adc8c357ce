import { StyleSheet, View } from 'react-native';
import { Column, IconBadge, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { brand, radius, spacing, useTheme } from '../../theme';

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

function UnreadDot() {
  const { t } = useFormat();
  const { colors } = useTheme();
  return (
    <View
      role="img"
      aria-label={t('inbox.unread')}
      style={[styles.dot, { borderColor: colors.card }]}
    />
  );
}

export function InboxRow({ entry, onPress }) {
  const { localize, formatTime } = useFormat();
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View>
        <IconBadge {...(APPEARANCE_BY_TYPE[entry.type] ?? DEFAULT_APPEARANCE)} />
        {!entry.isRead && <UnreadDot />}
      </View>
      <Column isFlexible>
        <Row align="baseline" justify="space-between">
          <Text variant="rowTitle">{localize(entry, 'title')}</Text>
          <Text variant="caption" tone={entry.isRead ? 'secondary' : 'primary'} style={styles.time}>
            {formatTime(entry.createdAt)}
          </Text>
        </Row>
        <Text variant="secondary" tone={entry.isRead ? 'secondary' : 'text'}>
          {localize(entry, 'body')}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  time: { flexShrink: 0 },
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.pill,
    backgroundColor: brand.orange,
  },
});
