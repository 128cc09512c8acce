import { afterEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions, useColorScheme } from 'react-native';
import { TextInput } from '../src/ui/forms/text-input';
import { fillField } from './support/user-actions';

function NameInput() {
  const [name, setName] = useState('見本');
  return <TextInput label="Name" value={name} onChangeText={setName} />;
}

async function renderEditedInput() {
  render(<NameInput />);
  await fillField('Name', '見本 花子');
}

const getNativeProps = () => screen.getByLabelText('Name').props;

afterEach(() => void jest.mocked(useColorScheme).mockReturnValue('light'));

test('typing writes no text back to the native input, which would end Japanese composition', async () => {
  await renderEditedInput();

  expect(getNativeProps().value).toBeUndefined();
  expect(getNativeProps().defaultValue).toBe('見本');
});

test('typed text survives a switch to dark mode', async () => {
  await renderEditedInput();

  jest.mocked(useColorScheme).mockReturnValue('dark');
  screen.rerender(<NameInput />);

  expect(getNativeProps().defaultValue).toBe('見本 花子');
});

test('typed text survives a change of the system text size', async () => {
  await renderEditedInput();

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

  expect(getNativeProps().defaultValue).toBe('見本 花子');
});
