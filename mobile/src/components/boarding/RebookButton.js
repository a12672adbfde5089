import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components';

/** For a booking that the server refused. */
export function RebookButton({ party: { id, departureId }, onAction }) {
  const { navigate } = useNavigation();
  function open() {
    onAction?.();
    navigate('BookingForm', { departureId, retry: id });
  }
  return <Button label="Choose another boat or trip" onPress={open} />;
}
