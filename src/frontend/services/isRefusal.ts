import {ApiRefusal} from '../lib/failures';

/** Whether the server turned a request down with this code of docs/api.md. */
export function isRefusal(error: unknown, code: string): boolean {
  return error instanceof ApiRefusal && error.code === code;
}
