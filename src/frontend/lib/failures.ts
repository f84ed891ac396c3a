/** No answer came: the phone is offline, or the server is down or too slow. */
export class ServerUnreachable extends Error {}

/** The server answered with an error status. */
export class ApiRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string | undefined,
  ) {
    super(`The server answered ${[status, code].filter(Boolean).join(' ')}`);
  }
}

/** Whether the server turned a request down with this code of docs/api.md. */
export function isRefusal(error: unknown, code: string): boolean {
  return error instanceof ApiRefusal && error.code === code;
}

/** Only a refusal is about the request itself. The others may pass by themselves. */
export type FailureKind = 'offline' | 'refused' | 'serverFault';

const TIMED_OUT = 408;
const TOO_MANY = 429;

export function failureKindOf(error: unknown): FailureKind {
  if (error instanceof ServerUnreachable) return 'offline';
  if (!(error instanceof ApiRefusal)) return 'serverFault';
  const {status, code} = error;
  // A proxy's timeout or a rate limit says nothing about the request.
  const passing =
    status >= 500 ||
    status === TIMED_OUT ||
    (status === TOO_MANY && code !== 'REPORT_TOO_SOON');
  return passing ? 'serverFault' : 'refused';
}
