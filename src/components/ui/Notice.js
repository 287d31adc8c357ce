import { StyleSheet } from 'react-native';
import { getTint, radius, spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ICON_BY_TONE = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

/** A tinted message. `action` is the `{label, onPress}` of a link below it. */
export function Notice({ message, tone = 'info', icon = ICON_BY_TONE[tone], action }) {
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: getTint(tone) }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Column isFlexible align="flex-start">
        <Text variant="secondary" tone={tone}>
          {message}
        </Text>
        {action && <Button variant="link" isCompact style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

/** Shows an ApiError, or nothing without one. */
export function ErrorNotice({ error, action }) {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      icon={error.status === 423 ? 'lock' : undefined}
      message={error.message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.control,
  },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
