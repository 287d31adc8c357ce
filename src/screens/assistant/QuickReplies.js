import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/ui';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { spacing } from '../../theme';

/** A chip with a `link` opens its screen; one with a `topic` asks the assistant. */
export function QuickReplies({ chips, isDisabled, onAsk }) {
  const { openLink } = useOpenScreen();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ label, link, topic }) => (
        <Button
          key={link ?? topic}
          isCompact
          variant="outline"
          icon={link && 'arrow-up-right'}
          label={label}
          isDisabled={isDisabled}
          onPress={() => (link ? openLink(link) : onAsk(label, { topic }))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
