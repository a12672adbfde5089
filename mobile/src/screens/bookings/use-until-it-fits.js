import { useState } from 'react';

/**
 * The form, without its refusal once seats have come free for the party. When the server refuses,
 * this device still thinks that the party `fits`, so it must first have been seen not to.
 */
export function useUntilItFits(form, fits) {
  const [seenFull, setSeenFull] = useState(false);
  const wasFull = Boolean(form.problem) && (seenFull || !fits);
  if (wasFull !== seenFull) setSeenFull(wasFull);
  return wasFull && fits ? { ...form, problem: undefined } : form;
}
