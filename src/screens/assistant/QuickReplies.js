import { HorizontalScroller, Button } from '../../components/ui';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** A chip with a `link` opens its screen; one with a `topic` asks the assistant. */
export function QuickReplies({ chips, isDisabled, onAsk }) {
  const { openLink } = useOpenScreen();
  return (
    <HorizontalScroller>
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
    </HorizontalScroller>
  );
}
