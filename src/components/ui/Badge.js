import { getTint, radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A short status on a tinted pill. */
export function Badge({ label, icon, tone = 'primary', style }) {
  const pillStyle = {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: getTint(tone),
  };
  return (
    <Row gap="xs" style={[pillStyle, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
