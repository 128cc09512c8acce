import { screen, userEvent } from '@testing-library/react-native';

/** Waits for an enabled control. Of several with one name, the last is the one in the top sheet. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls.at(-1));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}
