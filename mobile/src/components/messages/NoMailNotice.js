import { Callout } from '@/components';
import { useSession } from '@/hooks/device';

export const NoMailNotice = () =>
  useSession().server.mailReady ? null : (
    <Callout
      title="Email is not set up"
      detail="Whoever runs this server can connect it to a mail server. Until then, call or text your guests from Guests to tell."
    />
  );
