import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { ListRow, Sheet, ToggleRow } from '../kit';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  labels: Record<Value, string>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

/** Shows the current choice and offers the others in a sheet. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  labels,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (option: Value): void => {
    setOpen(false);
    onChange(option);
  };
  return (
    <>
      <ListRow chevron icon={icon} title={title} detail={labels[value]} onPress={() => setOpen(true)} />
      <Sheet title={title} open={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title} className="px-1">
          {(Object.keys(labels) as Value[]).map((option) => (
            <ToggleRow
              key={option}
              flush
              control="radio"
              title={labels[option]}
              value={option === value}
              onChange={() => choose(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
