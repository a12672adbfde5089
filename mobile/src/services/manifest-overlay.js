import { replaceEqualDeep } from '@tanstack/react-query';
import { applyWrites } from '@/writes';
import { draftOf, manifestOf } from '@/writes/manifest-draft';

const lastViews = new WeakMap();

/** A manifest as it will be once these queued writes have reached the server. */
export function overlayManifest(manifest, writes) {
  const predicted = manifestOf(applyWrites('manifest', draftOf(manifest), writes));
  // Parties that did not change stay the same objects, so that their rows are not drawn again.
  const view = replaceEqualDeep(lastViews.get(manifest) ?? manifest, predicted);
  lastViews.set(manifest, view);
  return view;
}
