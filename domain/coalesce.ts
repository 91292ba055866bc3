/**
 * Runs `work` one call at a time. All the calls that arrive during a run share one more run,
 * so each call is followed by a whole run, and resolves when that has ended.
 */
export function coalesce(work: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let waiting = false;
  const run = (): Promise<void> => {
    waiting = false;
    return work();
  };
  return () => {
    if (!waiting) latest = latest.then(run, run);
    waiting = true;
    return latest;
  };
}
