import {
  CardSkeleton,
  EmptyState,
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { useComplexesQuery } from '../useComplexes';

/**
 * A pushed screen about the owner's complex `complexId`, or their field `fieldId`. `children` is
 * `({complex, field, refetch}) => element`.
 */
export function VenueScreen({ title, complexId, fieldId, children }) {
  const query = useComplexesQuery();
  const findField = complex => complex?.fields.find(({ id }) => id === fieldId);
  const complex = query.currentData?.items.find(item =>
    fieldId ? findField(item) : item.id === complexId,
  );
  const field = findField(complex);

  function renderContent() {
    if (complex) {
      return children({ complex, field, refetch: query.refetch });
    }
    return query.isFetching ? (
      <ScreenBody>
        <CardSkeleton />
      </ScreenBody>
    ) : (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title="Not available"
        message={`We couldn't find that ${fieldId ? 'field' : 'complex'}.`}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={(field ?? complex)?.name} />
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
}
