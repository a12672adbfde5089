/** `{ ...record, ...more }` for long lists. On Node 20 that spread is six times slower if it adds a field. */
export const extended = (record, more) => Object.assign({}, record, more);
