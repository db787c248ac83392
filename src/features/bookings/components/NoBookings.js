import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components';

export function NoBookings() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="soccer-field"
      title="No bookings yet"
      message="Pick a field near you and secure it with a deposit."
      actionLabel="Find a field"
      onAction={() =>
        navigation.navigate('Tabs', { screen: 'Fields' }, { pop: true })
      }
    />
  );
}
