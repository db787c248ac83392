export function VacanciesSection() {
  return null;
}
