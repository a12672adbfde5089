import * as kinds from './kinds';
import { upgrade, VERSION } from './upgrade';

/**
 * @typedef {object} WriteKind Each function takes the write's stored `args`.
 * @property {(args) => {call: string, body?: object}} request
 * @property {(args) => {topic: string, departureId?: string}[]} invalidates
 * @property {(args, company) => string} described
 * @property {Record<string, (view, args, write) => object | void>} applied For each view, by name,
 *   gives the view with the write applied, or changes it in place if it is a draft. Applying a
 *   write twice must change nothing, since one whose reply was lost is still in the queue.
 * @property {boolean} [appliedWhenRefused]
 * @property {(args) => string[]} [subjects] What it is about, by default its kind. A write that
 *   keeps failing holds up only those that share a subject with it.
 * @property {(args, later) => {args: object | null, absorbed: string[]} | void} [revised] Once it
 *   is refused: its args with the later writes that edit it, or null if they cancel it.
 * @property {(args, body) => boolean} [isSaved] Whether a read shows a refused write saved after all.
 */

export const KINDS = { ...kinds };

/** What the queue is told about writes, so that it need know no kind. */
export const writeKinds = {
  version: VERSION,
  upgrade,
  request: ({ kind, args }) => KINDS[kind].request(args),
  invalidates: ({ kind, args }) => KINDS[kind].invalidates(args),
  described: ({ kind, args }, company) => KINDS[kind].described(args, company),
  subjects: ({ kind, args }) => KINDS[kind].subjects?.(args) ?? [kind],
  revised: ({ kind, args }, later) => KINDS[kind].revised?.(args, later),
  isSaved: ({ kind, args }, body) => Boolean(KINDS[kind].isSaved?.(args, body)),
};

/** The view of that name, as it will be once these writes have reached the server. */
export const applyWrites = (name, first, writes) =>
  writes.reduce((view, write) => {
    const { applied, appliedWhenRefused } = KINDS[write.kind];
    if (write.refusal && !appliedWhenRefused) return view;
    return applied[name]?.(view, write.args, write) ?? view;
  }, first);
