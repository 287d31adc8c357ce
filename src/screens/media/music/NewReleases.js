import { ScrollView, StyleSheet } from 'react-native';
import { Section, Text, Touchable } from '../../../components/ui';
import { useFormat } from '../../../hooks/useFormat';
import { radius, spacing } from '../../../theme';
import { CoverImage } from '../CoverImage';

const RELEASE_COUNT = 6;
const COVER_SIZE = 136;

/** The first of `tracks`, which are in newest-first order, as large covers. */
export function NewReleases({ tracks, onPlay }) {
  const { t, localize } = useFormat();
  return (
    <Section title={t('media.newReleases')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {tracks.slice(0, RELEASE_COUNT).map((track) => (
          <Touchable key={track.id} onPress={() => onPlay(track)} style={styles.release}>
            <CoverImage item={track} style={styles.cover} />
            <Text variant="strong" numberOfLines={1}>
              {localize(track, 'title')}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {localize(track, 'creator')}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  release: { width: COVER_SIZE },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
  },
});
