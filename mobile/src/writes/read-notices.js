import { count } from '#domain/words.js';

/** Takes `{ ids }`. */
export const readNotices = {
  request: (body) => ({ call: 'POST /notices/read', body }),
  invalidates: () => [{ topic: 'notice' }],
  described: ({ ids }) => `Mark ${count(ids.length, 'notice')} as read`,
  applied: {
    notices: (notices, { ids }) =>
      notices.map((notice) => (ids.includes(notice.id) ? { ...notice, read: true } : notice)),
  },
};
