import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { CoverImage } from '../CoverImage';

/** A track's cover and title as one button, with further buttons as `children`. */
export function TrackRow({ track, subtitle, isCurrent = false, label, onPress, children }) {
  const { localize, formatDuration } = useFormat();
  return (
    <Row gap={null}>
      <Touchable label={label} onPress={onPress} style={styles.button}>
        <CoverImage item={track} style={styles.cover} />
        <Column isFlexible>
          <Row gap="xs">
            {isCurrent && <Icon name="bar-chart-2" size={15} tone="primary" />}
            <Text variant="rowTitle" tone={isCurrent ? 'primary' : 'text'} numberOfLines={1}>
              {localize(track, 'title')}
            </Text>
          </Row>
          <Text variant="secondary" numberOfLines={1}>
            {subtitle ?? `${localize(track, 'creator')} · ${formatDuration(track.durationSec)}`}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  cover: { width: 48, height: 48, borderRadius: 10 },
});
