export { markTold } from './mark-told';
export { readNotices } from './read-notices';
