import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormat } from '../hooks/useFormat';
import { Button, ListRow, Sheet, Text, TextField } from './ui';

function EditSheet({ title, value, allowsEmpty, onSave, onClose, ...fieldProps }) {
  const { t } = useFormat();
  const [text, setText] = useState(value ?? '');
  const [isDiscarding, setIsDiscarding] = useState(false);
  const save = useMutation({ mutationFn: () => onSave(text), onSuccess: () => onClose() });
  const canSave = allowsEmpty || text.trim() !== '';
  const requestClose = () => (text === (value ?? '') ? onClose() : setIsDiscarding(true));
  const resumeEditing = () => setIsDiscarding(false);

  // The question reuses the mounted Sheet, since iOS cannot present a Modal while it dismisses one.
  if (isDiscarding) {
    return (
      <Sheet title={t('common.discardTitle')} onClose={resumeEditing}>
        <Text tone="secondary">{t('common.discardMessage')}</Text>
        <Button variant="danger" label={t('common.discard')} onPress={onClose} />
        <Button variant="outline" label={t('common.keepEditing')} onPress={resumeEditing} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} isLocked={save.isPending} onClose={requestClose}>
      <TextField
        label={title}
        isLabelHidden
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => canSave && save.mutate()}
        error={save.error?.message}
        autoCapitalize="words"
        autoFocus
        {...fieldProps}
      />
      <Button
        label={t('common.save')}
        isDisabled={!canSave}
        isLoading={save.isPending}
        onPress={save.mutate}
      />
    </Sheet>
  );
}

/** A row that shows a name and edits it in a sheet. `onSave(text)` returns its request. */
export function TextSettingRow({ icon, tone, emptyLabel, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={sheetProps.title}
        subtitle={sheetProps.value ?? emptyLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EditSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
