import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatInstant } from '#domain/time.js';
import { Badge, Button, Card, Headline, Stack, Text, Touch } from '@/components';
import { useSession } from '@/hooks/device';
import { markNoticesRead } from '@/hooks/notices';

const FOLDED_LINES = 5;

export function Notice({ notice: { id, title, body, read, createdAt, departureId, boatId } }) {
  const { navigate } = useNavigation();
  const { company } = useSession();
  const [unfolded, setUnfolded] = useState(false);
  const lines = body.split('\n');
  const hidden = unfolded ? 0 : Math.max(0, lines.length - FOLDED_LINES);
  const markRead = () => read || markNoticesRead({ ids: [id] });

  function unfold() {
    setUnfolded(true);
    return markRead();
  }

  function open() {
    if (departureId) navigate('Departure', { id: departureId });
    else if (boatId) navigate('Boat', { id: boatId });
    return markRead();
  }

  const content = (
    <Stack gap="tight">
      <Headline over={formatInstant(createdAt, company)} name={title}>
        {!read && <Badge tone="blue" label="New" />}
      </Headline>
      <Text>{lines.slice(0, lines.length - hidden).join('\n')}</Text>
    </Stack>
  );
  return (
    <Card testID="notice">
      {departureId || boatId || !read ? <Touch onPress={open}>{content}</Touch> : content}
      {hidden > 0 && (
        <Button kind="bare" icon="chevron-down" label={`And ${hidden} more`} onPress={unfold} />
      )}
    </Card>
  );
}
