import { MatchInvitationScreen } from './screens/MatchInvitationScreen';
import { VacanciesScreen } from './screens/VacanciesScreen';
import { VacancyFormScreen } from './screens/VacancyFormScreen';
import { VacancyScreen } from './screens/VacancyScreen';

export const matchDayRoutes = [
  {
    name: 'MatchInvitation',
    component: MatchInvitationScreen,
    path: 'play/:code',
  },
  { name: 'Vacancies', component: VacanciesScreen, path: 'vacancies' },
  { name: 'Vacancy', component: VacancyScreen, path: 'vacancies/:vacancyId' },
  { name: 'VacancyForm', component: VacancyFormScreen },
];
