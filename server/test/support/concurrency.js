/** Starts `callCount` calls of `send(index)` at once and resolves to their results. */
export function runConcurrently(callCount, send) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => send(index)));
}

/** Counts responses by their error code, or as `OK`: `{OK: 1, VOUCHER_USED: 49}`. */
export function countOutcomes(responses) {
  const counts = {};
  for (const { ok, body } of responses) {
    const outcome = ok ? 'OK' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
