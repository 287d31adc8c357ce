import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card, Column, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { radius, useTheme } from '../../theme';
import { useLinkLimits } from './useLinks';

const SLOT_SIZE = 42;

/** The linked numbers as avatars, with an empty circle for each that can still be added. */
export function LinkCapacityCard({ links }) {
  const { t } = useFormat();
  const { colors } = useTheme();
  const { maxCount, isFull } = useLinkLimits(links.length);
  if (!maxCount) return null;

  return (
    <Card style={{ borderRadius: radius.hero }}>
      <Row canWrap>
        {links.map(({ id, nickname, msisdn }) => (
          <Avatar key={id} name={nickname} msisdn={msisdn} size={SLOT_SIZE} />
        ))}
        {Array.from({ length: maxCount - links.length }, (_, index) => (
          <View key={index} style={[styles.emptySlot, { borderColor: colors.outline }]} />
        ))}
      </Row>
      <Column>
        <Text variant="heading">
          {t('family.linksUsed', { linkCount: links.length, maxCount })}
        </Text>
        <Text variant="secondary">{t(isFull ? 'family.linksFull' : 'family.linksHint')}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptySlot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: SLOT_SIZE / 2,
  },
});
