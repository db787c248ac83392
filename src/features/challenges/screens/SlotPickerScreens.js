import { Screen, ScreenHeader } from '../../../components';
import { FieldDetail } from '../../fields/components/FieldDetail';
import { FieldSearch } from '../../fields/components/FieldSearch';

const returnPeriod = (navigation, period) =>
  navigation.popTo('ChallengeForm', { period });

function renderHeader({ areaLabel, actions }) {
  return (
    <ScreenHeader title="Pick a slot" subtitle={areaLabel}>
      {actions}
    </ScreenHeader>
  );
}

export function SlotSearchScreen({ navigation }) {
  return (
    <Screen>
      <FieldSearch
        renderHeader={renderHeader}
        onFieldPress={params =>
          navigation.navigate('ChallengeSlotGrid', params)
        }
        onSlotPress={period => returnPeriod(navigation, period)}
      />
    </Screen>
  );
}

export function SlotGridScreen({ navigation, route }) {
  return (
    <FieldDetail
      {...route.params}
      onContinue={period => returnPeriod(navigation, period)}
    />
  );
}
