import { useEffect, useId, useState } from 'react';
import type { AccessibilityProps } from 'react-native';
import { createStore, useStore } from '../../core/store';

const openModalIds = createStore<string[]>([]);

let lastFocusOutsideModals: Element | null = null;
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof Element && !target.closest('[aria-modal]')) lastFocusOutsideModals = target;
});

/**
 * react-native-web loses the control that opened a modal if that control was disabled meanwhile, if
 * the modal focuses a field on mount, or if it replaces another modal.
 */
function restoreLostFocus(opener: Element | null): void {
  if (document.activeElement !== document.body) return;
  const target = opener?.isConnected && opener !== document.body ? opener : lastFocusOutsideModals;
  if (target instanceof HTMLElement) target.focus({ preventScroll: true });
}

/** Returns the props that hide a covered modal from screen readers. Restores the focus on unmount. */
export function useModalAccessibility(): AccessibilityProps {
  const id = useId();
  const [opener] = useState(document.activeElement);
  const coveredIds = useStore(openModalIds).slice(0, -1);

  useEffect(() => {
    openModalIds.setState([...openModalIds.getState(), id]);
    return () => {
      openModalIds.setState(openModalIds.getState().filter((openId) => openId !== id));
      // The microtask runs after the modal has removed its focus trap.
      queueMicrotask(() => restoreLostFocus(opener));
    };
  }, [id, opener]);

  return { 'aria-hidden': coveredIds.includes(id) };
}
