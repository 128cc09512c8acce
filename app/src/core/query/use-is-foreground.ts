import { focusManager } from '@tanstack/react-query';
import { useStore, type ReadonlyStore } from '../store';

const foregroundStore: ReadonlyStore<boolean> = {
  getState: () => focusManager.isFocused(),
  subscribe: (listener) => focusManager.subscribe(listener),
};

/** False while the app is in the background, or its browser tab is hidden. */
export function useIsForeground(): boolean {
  return useStore(foregroundStore);
}
