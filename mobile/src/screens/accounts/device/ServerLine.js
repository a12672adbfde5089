import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components';
import { useChosenServer } from '@/hooks/server-choice';

/** Names the server that a password is about to go to, where that can be changed. */
export function ServerLine() {
  const navigation = useNavigation();
  const serverUrl = useChosenServer();
  return (
    serverUrl && (
      <Button
        kind="bare"
        label={`Not ${serverUrl.replace('https://', '')}?`}
        onPress={() => navigation.navigate('ChooseServer')}
      />
    )
  );
}
