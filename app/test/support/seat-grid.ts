import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './user-actions';

/** The grid renders its cells after the native layout event, which Jest does not send. */
export async function layOutSeatGrid() {
  const layout = { x: 0, y: 0, width: 390, height: 520 };
  fireEvent(await screen.findByTestId('seat-grid'), 'layout', { nativeEvent: { layout } });
}

/** Presses the cell or entry of a seat that begins at `start`. */
export function pressCell(seatLabel: string, start: string) {
  return pressButton(new RegExp(`^${seatLabel}, ${start}–`));
}
