/** A page cannot open the browser's settings. */
export function openSystemSettings(): boolean {
  return false;
}
