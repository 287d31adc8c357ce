import { spacing } from '../../theme';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A label above its children. `action` is the `{label, onPress}` of a link beside the label. */
export function Section({ title, action, children }) {
  return (
    <Column gap="sm" style={{ marginTop: spacing.xs }}>
      <Row justify="space-between">
        <Text variant="label" role="heading">
          {title}
        </Text>
        {action && (
          <Button variant="link" isCompact style={{ marginVertical: -spacing.sm }} {...action} />
        )}
      </Row>
      {children}
    </Column>
  );
}
