export function hasFinePointer(): boolean {
  return false;
}
