import { useState } from 'react';

/**
 * Hides a form's "Boat full" once seats come free. It waits for `fits` to go false and then true,
 * because just after the server refuses, this device's older figures still say that the party fits.
 */
export function useUntilItFits(form, fits) {
  const [seenFull, setSeenFull] = useState(false);
  const wasFull = Boolean(form.problem) && (seenFull || !fits);
  if (wasFull !== seenFull) setSeenFull(wasFull);
  return wasFull && fits ? { ...form, problem: undefined } : form;
}
