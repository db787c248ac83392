import { FieldDetail } from '../components/FieldDetail';

export function FieldDetailScreen({ navigation, route }) {
  const { fieldId, date, distanceKm } = route.params;
  return (
    <FieldDetail
      key={fieldId}
      fieldId={fieldId}
      date={date}
      distanceKm={distanceKm}
      onContinue={period => navigation.navigate('Checkout', period)}
    />
  );
}
