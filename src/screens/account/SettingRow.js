import { useState } from 'react';
import { ListRow, RadioGroup, Sheet } from '../../components/ui';

/** A row that shows a setting's value and opens its options in a sheet. */
export function SettingRow({ icon, tone, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  const subtitle = options.find((option) => option.value === value).label;
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RadioGroup label={title} options={options} value={value} onChange={selectOption} />
        </Sheet>
      )}
    </>
  );
}
