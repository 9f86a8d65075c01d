import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import '../../i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { SheetTextField } from './SheetTextField';

const mockPutBack = jest.fn();

// Jest's own TextInput lacks the step in which the real one overwrites what differs from its value.
jest.mock('./TextField', () => {
  const { useLayoutEffect, useState: useNativeText } = require('react');
  const { TextInput } = require('react-native');
  return {
    TextField({ value, onChangeText }: { value: string; onChangeText: (typed: string) => void }) {
      const [native, setNative] = useNativeText(value);
      useLayoutEffect(() => void (native !== value && mockPutBack(value)), [native, value]);
      return (
        <TextInput
          value={value}
          onChangeText={(typed: string) => {
            setNative(typed);
            onChangeText(typed);
          }}
        />
      );
    },
  };
});

function NoteSheet() {
  const [note, setNote] = useState('ㅊ');
  return (
    <Sheet open title="Note" onClose={jest.fn()}>
      <SheetTextField label="Note" value={note} onChangeText={setNote} />
      <Button label="Suggest" onPress={() => setNote('배터리')} />
    </Sheet>
  );
}

test('typing in a sheet is never overwritten by the text before it, and a suggestion still is shown', async () => {
  render(<NoteSheet />, { wrapper: Portal.Host });
  fireEvent.changeText(await screen.findByDisplayValue('ㅊ'), '차');
  expect(screen.getByDisplayValue('차')).toBeTruthy();
  expect(mockPutBack).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Suggest'));
  expect(screen.getByDisplayValue('배터리')).toBeTruthy();
});
