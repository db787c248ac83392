import { listPageItems, useListMyTeamsInfiniteQuery } from '../../../api';
import {
  EmptyState,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useAccount } from '../../account/useAccount';
import { ChallengeForm } from '../components/ChallengeForm';

/** The slot picker returns here with the `period` parameter. */
export function ChallengeFormScreen({ navigation, route }) {
  const account = useAccount();
  const query = useListMyTeamsInfiniteQuery({ limit: 100 });
  const teams = listPageItems(query.currentData).filter(
    team => team.captainId === account.id,
  );
  return (
    <Screen>
      <ScreenHeader title="New challenge" />
      <QueryState query={query}>
        {() =>
          teams.length ? (
            <ChallengeForm teams={teams} period={route.params?.period} />
          ) : (
            <EmptyState
              icon="shield-star-outline"
              title="Captains post challenges"
              message="Create a team to become its captain, or ask your captain to post one."
              actionLabel="Create a team"
              onAction={() => navigation.navigate('TeamForm')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
