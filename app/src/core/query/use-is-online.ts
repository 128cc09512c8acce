import { onlineManager } from '@tanstack/react-query';
import { useStore, type ReadonlyStore } from '../store';

const onlineStore: ReadonlyStore<boolean> = {
  getState: () => onlineManager.isOnline(),
  subscribe: (listener) => onlineManager.subscribe(listener),
};

export function useIsOnline(): boolean {
  return useStore(onlineStore);
}
