import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { askAssistant } from '../../lib/api/assistantClient';

/**
 * Holds the questions and answers while the screen is open. `turns` is a list of `{label, answer}`,
 * of which only the last can still get its answer; `reply` is the mutation that fetches it.
 */
export function useConversation() {
  const { msisdn } = useActiveNumber();
  const [turns, setTurns] = useState([]);
  const reply = useMutation({
    mutationFn: (question) => askAssistant({ msisdn, ...question }),
    onSuccess(answer) {
      setTurns((current) => [...current.slice(0, -1), { ...current.at(-1), answer }]);
      AccessibilityInfo.announceForAccessibility(answer.text);
    },
  });

  /** `label` is what the user said, and `question` is `{text}` or `{topic}`. */
  function askQuestion(label, question) {
    setTurns((current) => [...current, { label }]);
    reply.mutate(question);
  }

  return { turns, reply, askQuestion, retryQuestion: () => reply.mutate(reply.variables) };
}
