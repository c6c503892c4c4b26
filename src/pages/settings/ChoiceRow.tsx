import {useState} from 'react';

import {type IconName, ListRow} from '@recado/components/common/atoms';
import {useAttempt} from '@recado/components/modals';
import {type Option, OptionList, Sheet} from '@recado/components/sheets';

interface Props<Value> {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A setting whose choices open in a sheet. */
export function ChoiceRow<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const attempt = useAttempt();
  const [isOpen, setOpen] = useState(false);
  const choose = (chosen: Value) => {
    setOpen(false);
    attempt(() => onChange(chosen));
  };
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <OptionList
            label={label}
            options={options}
            value={value}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
