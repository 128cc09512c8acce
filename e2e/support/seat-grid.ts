import type { Page } from '@playwright/test';
import { TOMORROW } from '@stylist/server/test/support/test-clock';

export function getPickerPath(salon: { id: string }, params: Record<string, string> = {}) {
  return `/salons/${salon.id}/book?${new URLSearchParams({ date: TOMORROW, ...params })}`;
}

/** Finds the cell or entry of a seat that begins at `start`, in any state. */
export function getCell(page: Page, seatLabel: string, start: string) {
  return page.getByRole('button', { name: `${seatLabel}, ${start}–` });
}

export function getSummary(page: Page) {
  return page.getByRole('group', { name: 'Selected time' });
}

export function getConfirmButton(page: Page) {
  return page.getByRole('button', { name: /^Confirm/ });
}
