import { useState } from 'react';
import { IconButton } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { RulesSheet } from './RulesSheet';

export function RulesButton({ hunt }) {
  const { t } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  if (!hunt) return null;
  return (
    <>
      <IconButton
        icon="help-circle"
        label={t('rewards.howToPlay')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RulesSheet hunt={hunt} onClose={() => setIsOpen(false)} />}
    </>
  );
}
