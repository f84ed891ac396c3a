const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** For logs: hides anything shaped like a device id. */
export function withoutDeviceIds(text: string): string {
  return text.replace(UUID, '[id]');
}
