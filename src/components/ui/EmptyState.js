import { spacing } from '../../theme';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Text } from './Text';

/** An empty, failed, locked or denied state. `action` holds the Button props of its next step. */
export function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <Column
      gap="lg"
      align="center"
      style={{ paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg }}
    >
      <IconBadge icon={icon} tone={tone} size={68} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button isCompact style={{ paddingHorizontal: spacing.xl }} {...action} />}
      {children}
    </Column>
  );
}
