import { useNavigation } from '@react-navigation/native';
import { ListRow, Stack } from '../../../components';
import { useAccount } from '../../account/useAccount';
import { describePlayingStyle, formatRank } from '../reputationLabels';
import { useOwnProfile, useOwnRank } from '../useProfile';
import { ProfileCard } from './ProfileCard';
import { ProfileHighlights } from './ProfileHighlights';
import { ProfileHistory } from './ProfileHistory';

function RankingsRow() {
  const navigation = useNavigation();
  const rank = useOwnRank('month').currentData?.rank;
  return (
    <ListRow
      icon="podium"
      title="Rankings"
      subtitle={rank ? `${formatRank(rank)} this month` : "Your region's best"}
      onPress={() => navigation.navigate('Rankings')}
    />
  );
}

/** The Profile tab of a player. `children` are link rows. */
export function OwnPlayerProfile({ children }) {
  const account = useAccount();
  const query = useOwnProfile();
  const profile = query.currentData;
  return (
    <>
      <ProfileCard
        user={account}
        subtitle={describePlayingStyle(account) || account.region.name}
        bio={account.bio}
        points={profile?.popularity}
      />
      <ProfileHighlights query={query} />
      <Stack>
        {children}
        <RankingsRow />
      </Stack>
      {profile && <ProfileHistory profile={profile} />}
    </>
  );
}
