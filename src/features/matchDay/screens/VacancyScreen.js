import { useGetVacancyQuery } from '../../../api';
import { QueryState, Screen, ScreenHeader } from '../../../components';
import { VacancyManagement } from '../components/VacancyManagement';
import { VacancyOffer } from '../components/VacancyOffer';

export function VacancyScreen({ route }) {
  const query = useGetVacancyQuery({ vacancyId: route.params.vacancyId });
  const isManager = query.currentData?.isManager;
  const Content = isManager ? VacancyManagement : VacancyOffer;
  return (
    <Screen>
      <ScreenHeader title={isManager ? 'Guest players' : 'Players wanted'} />
      <QueryState query={query}>
        {vacancy => <Content vacancy={vacancy} onRefresh={query.refetch} />}
      </QueryState>
    </Screen>
  );
}
