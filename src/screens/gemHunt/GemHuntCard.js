import { StyleSheet, View } from 'react-native';
import { Glow } from '../../components/games/Artwork';
import { Button, Column, Icon, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { ForcedScheme, radius, spacing } from '../../theme';
import { Gem } from './Gem';
import { GemRow } from './GemRow';
import { hasFinished } from './useNextStep';

/** The campaign at a glance. `onPress` makes its summary a button; `action` adds a Button below. */
export function GemHuntCard({ hunt, title, onPress, action }) {
  const { t, formatData, formatTimeLeft } = useFormat();
  const { levels, prizeRules, endsAt, shareMB } = hunt;
  const Summary = onPress ? Touchable : View;
  const message = hasFinished(hunt)
    ? t('gemHunt.inDraw', { share: formatData(shareMB) })
    : t('gemHunt.pitch', { total: levels.length, pool: formatData(prizeRules.poolMB) });
  return (
    <ForcedScheme value="dark">
      <View style={styles.card}>
        <Glow color="#7C3AED" x={0.9} y={0.05} radius={0.85} />
        <Summary onPress={onPress} style={styles.summary}>
          <Row align="flex-start">
            <Column gap="xs" isFlexible>
              <Row gap="xs">
                <Text variant="title">{title}</Text>
                {onPress && <Icon name="chevron-right" />}
              </Row>
              <Text>{message}</Text>
              <Row gap="xs">
                <Icon name="clock" size={14} tone="gold" />
                <Text variant="caption" tone="gold">
                  {formatTimeLeft(endsAt)}
                </Text>
              </Row>
            </Column>
            <View style={styles.tilted}>
              <Gem gem="ruby" size={72} />
            </View>
          </Row>
          <GemRow hunt={hunt} />
        </Summary>
        {action && <Button {...action} />}
      </View>
    </ForcedScheme>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.gutter,
    borderRadius: radius.hero,
    overflow: 'hidden',
    backgroundColor: '#23154A',
  },
  summary: { gap: spacing.lg },
  tilted: { transform: [{ rotate: '12deg' }] },
});
