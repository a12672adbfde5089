import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '@/components';
import { useHasPickups } from '@/hooks/lists';

export function PickupsLink({ date }) {
  const { navigate } = useNavigation();
  return (
    useHasPickups(date) && (
      <LinkRow
        icon="bus-outline"
        label="Pickups"
        detail="By trip and place, to share with a driver"
        onPress={() => navigate('Pickups', { date })}
      />
    )
  );
}
