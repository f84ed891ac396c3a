import {DrizzleQueryError} from 'drizzle-orm';

/** Something the operator can put right; it is shown without a stack trace. */
export class OperatorError extends Error {}

/** The innermost cause: the wrappers of drizzle and fetch hold parameters and URLs. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  const isWrapper =
    error instanceof DrizzleQueryError || error instanceof TypeError;
  return isWrapper && error.cause ? reasonOf(error.cause) : error.message;
}
