import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

/** Each option is `{value, label}` and any other ListRow prop. */
export function RadioGroup({ label, options, value, onChange }) {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {options.map(({ value: optionValue, label: title, ...rowProps }) => {
        const isChecked = optionValue === value;
        return (
          <ListRow
            key={optionValue}
            role="radio"
            aria-checked={isChecked}
            title={title}
            onPress={() => onChange(optionValue)}
            trailing={
              <Icon
                name={isChecked ? 'check-circle' : 'circle'}
                tone={isChecked ? 'primary' : 'outline'}
              />
            }
            {...rowProps}
          />
        );
      })}
    </ListGroup>
  );
}
