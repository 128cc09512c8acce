/** Whether the main input is a mouse or trackpad, which needs smaller targets than a finger. */
export function hasFinePointer(): boolean {
  return window.matchMedia('(pointer: fine)').matches;
}
