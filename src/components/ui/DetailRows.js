import { spacing } from '../../theme';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Label and value pairs: `{label, value, tone?, trailing?}`. Falsy entries are skipped. */
export function DetailRows({ rows }) {
  return (
    <Column gap="md">
      {rows.filter(Boolean).map(({ label, value, tone, trailing }) => (
        <Row key={label} gap={null}>
          <Text
            tone="secondary"
            style={{ flexShrink: 0, maxWidth: '45%', marginRight: spacing.sm }}
          >
            {label}
          </Text>
          <Text variant="strong" tone={tone} align="right" style={{ flex: 1 }}>
            {value}
          </Text>
          {trailing}
        </Row>
      ))}
    </Column>
  );
}
