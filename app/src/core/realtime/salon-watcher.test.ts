import { expect, test, vi } from 'vitest';
import { createSalonWatcher } from './salon-watcher';

function setUpWatcher() {
  const sendRequest = vi.fn(async () => null);
  return {
    watchSalons: createSalonWatcher({ sendRequest }),
    getWatchedIds: () => sendRequest.mock.lastCall[1].salonIds,
  };
}

test('a salon stays watched while another screen shows it', () => {
  const { watchSalons, getWatchedIds } = setUpWatcher();
  watchSalons(['a', 'b'], vi.fn());
  const stopWatching = watchSalons(['b', 'c'], vi.fn());

  stopWatching();

  expect(getWatchedIds()).toEqual(['a', 'b']);
});

test('at the limit, the screen that opened last has priority', () => {
  const { watchSalons, getWatchedIds } = setUpWatcher();
  const listedIds = Array.from({ length: 100 }, (_id, index) => String(index));
  watchSalons(listedIds, vi.fn());

  watchSalons(['detail'], vi.fn());

  expect(getWatchedIds()).toEqual(['detail', ...listedIds.slice(0, 99)]);
});
