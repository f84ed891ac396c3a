/** A request that is turned down; the message goes to the caller. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function unknownArea(statusCode: 400 | 404, id: string): Refusal {
  return new Refusal(
    statusCode,
    'UNKNOWN_AREA',
    `There is no neighborhood ${JSON.stringify(id)}.`,
  );
}
