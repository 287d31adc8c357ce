import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, TextField } from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { brand } from '../../theme';

export function Composer({ isDisabled, onAsk }) {
  const { t } = useFormat();
  const maxLength = useAppConfig().data?.assistant.maxQuestionLength;
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const canSend = text !== '' && !isDisabled;

  function sendDraft() {
    if (!canSend) return;
    onAsk(text, { text });
    setDraft('');
  }

  const sendButton = (
    <IconButton
      icon="arrow-up"
      color={brand.ink}
      label={t('assistant.send')}
      isDisabled={!canSend}
      onPress={sendDraft}
      style={styles.sendButton}
    />
  );
  return (
    <TextField
      isLabelHidden
      label={t('assistant.question')}
      placeholder={t('assistant.placeholder')}
      value={draft}
      maxLength={maxLength}
      enterKeyHint="send"
      submitBehavior="submit"
      onChangeText={setDraft}
      onSubmitEditing={sendDraft}
      trailing={sendButton}
    />
  );
}

const styles = StyleSheet.create({ sendButton: { backgroundColor: brand.orange } });
