import {Column, Icon, ListRow} from '../common/atoms';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map(option => (
        <ListRow
          key={JSON.stringify(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          hint={option.hint}
          onPress={() => onChange(option.value)}
          trailing={
            option.value === value ? (
              <Icon name="radio-button-checked" color="accent" />
            ) : (
              <Icon name="radio-button-unchecked" />
            )
          }
        />
      ))}
    </Column>
  );
}
