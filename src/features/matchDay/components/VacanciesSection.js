import { useNavigation } from '@react-navigation/native';
import { listPageItems, useListVacanciesInfiniteQuery } from '../../../api';
import { SectionHeader } from '../../../components';
import { VacancyCard } from './VacancyCard';

const MAX_CARD_COUNT = 2;

/** The region's next vacancies. Renders nothing without any. */
export function VacanciesSection({ vacancies }) {
  const navigation = useNavigation();
  if (vacancies.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        icon="account-search"
        title="Players wanted"
        actionLabel="See all"
        onAction={() => navigation.navigate('Vacancies')}
      />
      {vacancies.map(vacancy => (
        <VacancyCard key={vacancy.id} vacancy={vacancy} />
      ))}
    </>
  );
}

/** For a screen that does not load the vacancies itself. */
export function NearbyVacanciesSection() {
  const query = useListVacanciesInfiniteQuery({ limit: MAX_CARD_COUNT });
  return <VacanciesSection vacancies={listPageItems(query.currentData)} />;
}
