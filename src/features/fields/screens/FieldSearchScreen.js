import { Screen, TabHeader } from '../../../components';
import { FieldSearch } from '../components/FieldSearch';

function renderHeader({ areaLabel, actions }) {
  return (
    <TabHeader eyebrow={areaLabel} title="Find a field">
      {actions}
    </TabHeader>
  );
}

export function FieldSearchScreen({ navigation }) {
  return (
    <Screen>
      <FieldSearch
        renderHeader={renderHeader}
        onFieldPress={params => navigation.navigate('FieldDetail', params)}
        onSlotPress={period => navigation.navigate('Checkout', period)}
      />
    </Screen>
  );
}
