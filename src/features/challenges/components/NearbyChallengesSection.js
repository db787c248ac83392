import { useNavigation } from '@react-navigation/native';
import { LinkCard, SectionHeader } from '../../../components';
import { ChallengeCard } from './ChallengeCard';

export function NearbyChallengesSection({ challenges }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        icon="sword-cross"
        title="Challenges nearby"
        actionLabel="See all"
        onAction={() => navigation.navigate('Challenges')}
      />
      {challenges.length ? (
        challenges.map(challenge => (
          <ChallengeCard isNearby key={challenge.id} challenge={challenge} />
        ))
      ) : (
        <LinkCard
          icon="plus"
          title="Need an opponent?"
          subtitle="Post a challenge and split the price."
          onPress={() => navigation.navigate('ChallengeForm')}
        />
      )}
    </>
  );
}
