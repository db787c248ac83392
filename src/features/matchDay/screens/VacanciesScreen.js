import { useListVacanciesInfiniteQuery } from '../../../api';
import {
  EmptyState,
  PaginatedList,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useAccount } from '../../account/useAccount';
import { VacancyCard } from '../components/VacancyCard';

export function VacanciesScreen({ navigation }) {
  const { region } = useAccount();
  const query = useListVacanciesInfiniteQuery({});
  return (
    <Screen>
      <ScreenHeader title="Players wanted" subtitle={region.name} />
      <PaginatedList
        query={query}
        renderItem={vacancy => <VacancyCard vacancy={vacancy} />}
        empty={
          <EmptyState
            icon="account-search"
            title="Every match is full"
            message="When a match nearby is short of players, it appears here."
            actionLabel="Book your own"
            onAction={() => navigation.popTo('Tabs', { screen: 'Fields' })}
          />
        }
      />
    </Screen>
  );
}
