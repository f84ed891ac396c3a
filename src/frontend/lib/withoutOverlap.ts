/** Calls never overlap: those made during a run share the one run that follows it. */
export function withoutOverlap(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | undefined;
  return () => {
    waiting ??= running.then(() => {
      waiting = undefined;
      return job();
    });
    running = waiting.catch(() => {});
    return waiting;
  };
}
