import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from '../../../components';
import { VacancyCard } from './VacancyCard';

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
