import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import { formatDate } from '../../utils/dates';
import { Calendar, type CalendarProps } from './Calendar';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  value: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a field and opens a chooser. */
export function PickerField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}, ${value || placeholder}`}
        onPress={onPress}
        style={styles.picker}
      >
        <Text fill colour={value ? 'text' : 'placeholder'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name={icon} size={20} colour="text" />
      </Touchable>
    </FieldFrame>
  );
}

export function DateField({
  value,
  onChange,
  earliest,
  latest,
  onOpen,
  ...field
}: FieldProps & CalendarProps & { onOpen?: () => void }): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (date: string): void => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        value={value && formatDate(value, 'numeric')}
        onPress={() => {
          setOpen(true);
          onOpen?.();
        }}
      />
      <Sheet title={field.label} open={open} onClose={() => setOpen(false)}>
        <Calendar value={value} onChange={choose} earliest={earliest} latest={latest} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 6,
    borderRadius: 6,
  },
  value: { fontSize: 16 },
});
