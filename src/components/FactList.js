import { Card, Icon, Row, Text } from './ui';

/** Short statements on a card, each `{icon, tone, text}`. */
export function FactList({ facts }) {
  return (
    <Card>
      {facts.map(({ icon, tone, text }) => (
        <Row key={text} gap="md">
          <Icon name={icon} tone={tone} size={18} />
          <Text>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}
