import { ActivityIndicator, StyleSheet } from 'react-native';
import { Logo } from '../../components/Flower';
import { Column, DetailRows, Divider, ListGroup, ListRow, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { brand, radius, spacing, useTheme } from '../../theme';

const AVATAR_SIZE = 28;
const DEFAULT_CARD_APPEARANCE = { icon: 'star', tone: 'primary' };

const APPEARANCE_BY_CARD_TYPE = {
  offer: { icon: 'tag', tone: 'primary' },
  wheel: { icon: 'disc', tone: 'success' },
  gemHunt: { icon: 'target', tone: 'violet' },
  wallet: { icon: 'credit-card', tone: 'gold' },
  protection: { icon: 'shield', tone: 'info' },
  family: { icon: 'users', tone: 'success' },
  invite: { icon: 'gift', tone: 'violet' },
};

function AssistantBubble({ isWide, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Row align="flex-start">
      <Logo size={AVATAR_SIZE} />
      <Column
        gap="md"
        isFlexible={isWide}
        style={[styles.bubble, styles.assistantBubble, colorStyle]}
      >
        {children}
      </Column>
    </Row>
  );
}

export function AssistantMessage({ message: { text, facts, cards } }) {
  const { openLink } = useOpenScreen();
  return (
    <Column gap="sm">
      <AssistantBubble isWide={facts.length > 0}>
        <Text>{text}</Text>
        {facts.length > 0 && (
          <>
            <Divider />
            <DetailRows rows={facts} />
          </>
        )}
      </AssistantBubble>
      {cards.length > 0 && (
        <ListGroup>
          {cards.map(({ type, title, body, link }) => (
            <ListRow
              key={link}
              {...(APPEARANCE_BY_CARD_TYPE[type] ?? DEFAULT_CARD_APPEARANCE)}
              title={title}
              subtitle={body}
              onPress={() => openLink(link)}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}

export function PendingMessage() {
  const { t } = useFormat();
  const { colors } = useTheme();
  return (
    <AssistantBubble>
      <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
    </AssistantBubble>
  );
}

export function UserMessage({ text }) {
  return (
    <Column style={[styles.bubble, styles.userBubble]}>
      <Text color={brand.ink}>{text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.card,
  },
  assistantBubble: { flexShrink: 1, borderWidth: 1, borderTopLeftRadius: spacing.xs },
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: brand.orange,
  },
});
