import { listPageItems } from '../../../api';
import {
  Card,
  PaginatedList,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../components';
import { formatCount } from '../../../utils/text';

function FieldListSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <SkeletonBlock height={104} />
          <SkeletonBlock width="60%" />
          <SkeletonBlock width="70%" height={40} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function FieldList({ query, hasTimeFilter, renderCard, empty }) {
  const fieldCount = listPageItems(query.currentData).length;
  const countText = query.hasNextPage
    ? `${fieldCount}+ fields`
    : formatCount(fieldCount, 'field');
  return (
    <PaginatedList
      query={query}
      renderItem={renderCard}
      skeleton={<FieldListSkeleton />}
      empty={empty}
      header={
        fieldCount > 0 ? (
          <Text variant="detail" color="muted">
            {countText}
            {hasTimeFilter ? ' with free times' : ', nearest first'}
          </Text>
        ) : null
      }
    />
  );
}
