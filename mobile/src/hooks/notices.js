import { QueryObserver } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { firstFew } from '#domain/words.js';
import { createPush } from '@/platform/push';
import { reportError } from '@/platform/report-error';
import { savePushToken } from '@/services/account';
import * as notices from '@/services/notices';
import { queued, useRead } from './behaviours';
import { device, useSession, useWorkspace } from './device';
import { toast } from './feedback';

const MOST_TOASTS = 3;

export const useNotices = () => useRead(notices.list());
export const markNoticesRead = queued('readNotices');

// With no signal the token and the notices stay where they are, until the next try.
const attempt = (request) => device.send(request).catch(reportError);

const pushOver = (cache) =>
  createPush({
    newId: device.newId,
    saveToken: (token) => attempt(savePushToken(token)),
    // After a week away the rest would cover the screen. They are in the inbox.
    takeNotices: async () => (await attempt(notices.deliver()))?.slice(-MOST_TOASTS) ?? [],
    watchQueue: (onWaiting) =>
      new QueryObserver(cache.client, {
        ...cache.optionsFor(notices.list()),
        refetchOnMount: 'always',
      }).subscribe(
        ({ data, isFetching }) =>
          !isFetching && data?.body.some((notice) => !notice.delivered) && onWaiting(),
      ),
  });

const showNotice = ({ title, body }) =>
  toast([title, ...firstFew(body.split('\n'), 2)].join('\n'), { duration: 6000 });

/** Registers for Push and shows each notice as a toast, once. */
export function useNoticeToasts() {
  const { cache } = useWorkspace();
  const registered = Boolean(useSession().member.pushToken);
  const push = useMemo(() => pushOver(cache), [cache]);

  useEffect(() => {
    if (!registered) push.register();
  }, [push, registered]);

  useEffect(() => push.onReceive(showNotice), [push]);
}
