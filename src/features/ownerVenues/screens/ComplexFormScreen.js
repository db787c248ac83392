import { useDispatch } from 'react-redux';
import {
  useCreateComplexMutation,
  useListRegionsQuery,
  useUpdateComplexMutation,
} from '../../../api';
import { QueryState, Screen, ScreenHeader } from '../../../components';
import { setComplexId } from '../../../store/settingsSlice';
import { showToast } from '../../../store/toastSlice';
import { ComplexForm } from '../components/ComplexForm';
import { VenueScreen } from '../components/VenueScreen';
import { useComplexMutation } from '../useComplexMutation';

/** Edits the complex `complexId`, or creates one without it. */
export function ComplexFormScreen({ navigation, route }) {
  const complexId = route.params?.complexId;
  const dispatch = useDispatch();
  const regionsQuery = useListRegionsQuery();
  const createComplex = useComplexMutation(useCreateComplexMutation);
  const updateComplex = useComplexMutation(useUpdateComplexMutation);

  async function saveComplex(complexRequest) {
    if (complexId) {
      await updateComplex({ complexId, complexRequest });
      dispatch(showToast('Complex saved'));
      navigation.goBack();
    } else {
      const { id } = await createComplex({ complexRequest });
      dispatch(setComplexId(id));
      navigation.replace('ComplexSetup', { complexId: id });
    }
  }

  const renderForm = ({ complex }) => (
    <QueryState query={regionsQuery}>
      {({ items }) => (
        <ComplexForm
          complex={complex}
          regions={items}
          submitLabel={complex ? 'Save changes' : 'Save and continue'}
          onSubmit={saveComplex}
        />
      )}
    </QueryState>
  );

  return complexId ? (
    <VenueScreen title="Edit complex" complexId={complexId}>
      {renderForm}
    </VenueScreen>
  ) : (
    <Screen>
      <ScreenHeader
        title="New complex"
        subtitle="Players see it once you publish"
      />
      {renderForm({})}
    </Screen>
  );
}
