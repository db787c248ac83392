import { useSetFixtureResultMutation } from '../../../api';
import { Screen, ScreenHeader } from '../../../components';
import { ResultForm } from '../../results/components/ResultForm';

export function FixtureResultScreen({ navigation, route }) {
  const { matchId, title } = route.params;
  const [setFixtureResult] = useSetFixtureResultMutation();
  return (
    <Screen>
      <ScreenHeader title={title} subtitle="It counts at once" />
      <ResultForm
        matchId={matchId}
        submitLabel="Confirm result"
        onSubmit={resultRequest =>
          setFixtureResult({ matchId, resultRequest }).unwrap()
        }
        onSaved={() => navigation.goBack()}
      />
    </Screen>
  );
}
