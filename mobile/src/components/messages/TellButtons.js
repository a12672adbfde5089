import { Button } from '@/components';
import { share } from '@/hooks/sharing';
import { composeText } from '@/platform/phone-call';

/** Sends `words` to a guest through the phone's messages app, or through any chat app. */
export const TellButtons = ({ guest: { guestName, guestPhone }, words, icons = true }) => (
  <>
    {guestPhone ? (
      <Button
        grow
        icon={icons && 'chatbubble-outline'}
        label="Text"
        spoken={`Text ${guestName}`}
        onPress={() => composeText(guestPhone, words)}
      />
    ) : null}
    <Button
      grow
      icon={icons && 'share-outline'}
      label="Share"
      spoken={`Share with ${guestName}`}
      onPress={() => share(words)}
    />
  </>
);
