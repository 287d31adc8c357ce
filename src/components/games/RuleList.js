import { Column, IconBadge, Row, Text } from '../ui';

/** Short instructions, each `{icon, text}`. */
export function RuleList({ rules, tone }) {
  return (
    <Column gap="md">
      {rules.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconBadge icon={icon} tone={tone} size={36} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
