import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  listPageItems,
  useListNearbyChallengesInfiniteQuery,
} from '../../../api';
import {
  Card,
  CardSkeleton,
  ListRow,
  QueryState,
  SectionHeader,
} from '../../../components';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { ChallengeCard } from './ChallengeCard';

const MAX_CARD_COUNT = 2;

export function NearbyChallengesSection() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useListNearbyChallengesInfiniteQuery({ limit: MAX_CARD_COUNT });
  const challenges = listPageItems(query.currentData);
  if (isOffline && !query.currentData) {
    return null;
  }
  return (
    <>
      <SectionHeader
        icon="sword-cross"
        title="Challenges nearby"
        actionLabel="See all"
        onAction={() => navigation.navigate('Challenges')}
      />
      <QueryState query={query} skeleton={<CardSkeleton count={1} />}>
        {() =>
          challenges.length ? (
            challenges.map(challenge => (
              <ChallengeCard
                isNearby
                key={challenge.id}
                challenge={challenge}
              />
            ))
          ) : (
            <Card isFlush>
              <ListRow
                icon="plus"
                title="Need an opponent?"
                subtitle="Post a challenge and split the price."
                onPress={() => navigation.navigate('ChallengeForm')}
                style={styles.row}
              />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: 14 } });
