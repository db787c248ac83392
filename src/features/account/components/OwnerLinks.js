import { useNavigation } from '@react-navigation/native';
import {
  ListRow,
  QueryState,
  RowSkeleton,
  SectionHeader,
  Stack,
} from '../../../components';
import { useComplexesQuery } from '../../ownerVenues/useComplexes';

function ComplexRows({ complexes }) {
  const navigation = useNavigation();
  return (
    <Stack>
      {complexes.map(({ id, name, address }) => (
        <ListRow
          key={id}
          icon="soccer-field"
          title={name}
          subtitle={address}
          onPress={() => navigation.navigate('ComplexSetup', { complexId: id })}
        />
      ))}
      <ListRow
        icon="plus"
        tone="neutral"
        title="Add a complex"
        onPress={() => navigation.navigate('ComplexForm')}
      />
    </Stack>
  );
}

export function OwnerLinks() {
  const navigation = useNavigation();
  const query = useComplexesQuery();
  return (
    <>
      <Stack>
        <ListRow
          icon="bank"
          title="Settlement"
          subtitle="Every payment and refund, by month"
          onPress={() => navigation.navigate('Settlement')}
        />
        <ListRow
          icon="bullhorn"
          title="Banner campaigns"
          subtitle="Promote your fields and tournaments"
          onPress={() => navigation.navigate('Campaigns')}
        />
      </Stack>
      <SectionHeader icon="stadium-variant" title="Your complexes" />
      <QueryState query={query} skeleton={<RowSkeleton count={2} />}>
        {({ items }) => <ComplexRows complexes={items} />}
      </QueryState>
    </>
  );
}
