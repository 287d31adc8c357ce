import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../src/components/ui';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MS = 15_000;

/** Shows each message that the gateway stand-ins send, as a phone's notification would. */
export function SmsBanner({ simulatorUrl }) {
  const [message, setMessage] = useState(null);

  useEffect(() => {
    let seenCount;
    async function showNewMessage() {
      const messages = await (await fetch(`${simulatorUrl}/messages`)).json();
      if (messages.length > seenCount) setMessage(messages.at(-1));
      seenCount = messages.length;
    }
    const interval = setInterval(() => showNewMessage().catch(() => {}), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [simulatorUrl]);

  useEffect(() => {
    const timeout = setTimeout(() => setMessage(null), VISIBLE_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  if (!message) return null;
  return (
    <Card gap="xs" onPress={() => setMessage(null)} style={styles.banner}>
      <Text variant="label">{`${message.channel} to ${message.to}`}</Text>
      <Text>{message.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'fixed',
    zIndex: 10_000,
    top: 8,
    alignSelf: 'center',
    width: '94%',
    maxWidth: 410,
    boxShadow: '0 8px 24px #0008',
  },
});
