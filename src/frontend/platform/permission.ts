/** `undetermined` while the system would still ask; `denied` when only its settings can help. */
export type Permission = 'granted' | 'denied' | 'undetermined';

/** Android says "denied" before it has asked for notifications, and after a refusal that it will ask about again. */
export function permissionOf({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** On Android even a request that shows nothing pauses and resumes the app, so none is made in vain. */
export async function askIfUndetermined(
  read: () => Promise<Permission>,
  ask: () => Promise<unknown>,
): Promise<Permission> {
  if ((await read()) === 'undetermined') await ask();
  return read();
}
