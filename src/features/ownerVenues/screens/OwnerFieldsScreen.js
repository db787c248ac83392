import { useNavigation } from '@react-navigation/native';
import {
  EmptyState,
  IconButton,
  ListRow,
  RowCard,
  ScreenBody,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import { ComplexTabScreen } from '../components/ComplexTabScreen';
import { OwnerFieldCard } from '../components/OwnerFieldCard';
import { SetupProgressCard } from '../components/SetupProgressCard';
import { COMPLEX_STATUSES } from '../setupSteps';
import { useSelectedComplex } from '../useComplexes';

function FieldList({ complex, onAddField, onRefresh }) {
  const navigation = useNavigation();
  const openRoute = name =>
    navigation.navigate(name, { complexId: complex.id });
  return (
    <ScreenBody onRefresh={onRefresh}>
      <SetupProgressCard complex={complex} />
      {complex.fields.map(field => (
        <OwnerFieldCard
          key={field.id}
          field={field}
          currency={complex.currency}
        />
      ))}
      {complex.fields.length === 0 && (
        <EmptyState
          icon="soccer-field"
          title="No fields yet"
          message="Add each field that players can book."
          actionLabel="Add your first field"
          onAction={onAddField}
        />
      )}
      <RowCard>
        <ListRow
          icon="stadium-outline"
          title="Complex details and hours"
          subtitle={joinDetails(
            complex.address,
            `${complex.depositPct}% deposit`,
          )}
          onPress={() => openRoute('ComplexForm')}
        />
        <ListRow
          icon="rocket-launch-outline"
          title="Setup and publishing"
          subtitle={COMPLEX_STATUSES[complex.status].label}
          onPress={() => openRoute('ComplexSetup')}
        />
      </RowCard>
    </ScreenBody>
  );
}

export function OwnerFieldsScreen({ navigation }) {
  const { query, complex } = useSelectedComplex();
  const addField = () =>
    navigation.navigate('FieldForm', { complexId: complex.id });
  return (
    <ComplexTabScreen
      title="Fields"
      actions={
        complex && (
          <IconButton
            icon="plus"
            variant="primary"
            label="New field"
            onPress={addField}
          />
        )
      }
    >
      {() => (
        <FieldList
          complex={complex}
          onAddField={addField}
          onRefresh={query.refetch}
        />
      )}
    </ComplexTabScreen>
  );
}
