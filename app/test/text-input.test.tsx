import { expect, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { TextInput } from '../src/ui/forms/text-input';
import { ColorSchemeContext } from '../src/ui/theme';
import { fillField } from './support/user-actions';

function NameInput({ isDark = false }) {
  const [name, setName] = useState('見本');
  return (
    <ColorSchemeContext value={isDark ? 'dark' : 'light'}>
      <TextInput label="Name" value={name} onChangeText={setName} />
    </ColorSchemeContext>
  );
}

async function renderEditedInput() {
  render(<NameInput />);
  await fillField('Name', '見本 花子');
}

const getNativeProps = () => screen.getByLabelText('Name').props;

test('typing writes no text back to the native input, which would end Japanese composition', async () => {
  await renderEditedInput();

  expect(getNativeProps().value).toBeUndefined();
  expect(getNativeProps().defaultValue).toBe('見本');
});

test('typed text survives a switch to dark mode', async () => {
  await renderEditedInput();

  screen.rerender(<NameInput isDark />);

  expect(getNativeProps().defaultValue).toBe('見本 花子');
});

test('typed text survives a change of the system text size', async () => {
  await renderEditedInput();

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

  expect(getNativeProps().defaultValue).toBe('見本 花子');
});
