import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  Photo,
  Pill,
  Text,
  useTopInset,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { describeProgress } from '../tournamentLabels';

// Leaves room for the header's buttons above the title.
const TITLE_OFFSET = 120;

export function TournamentCover({ tournament }) {
  const paddingTop = useTopInset() + TITLE_OFFSET;
  return (
    <Photo
      hasScrim
      size="detail"
      image={tournament.cover ?? tournament.banner}
      fallbackKey={tournament.id}
      style={[styles.cover, { paddingTop }]}
    >
      <Pill tone="overlay" label={describeProgress(tournament)} />
      <Text variant="title" color="onDark" role="heading">
        {tournament.name}
      </Text>
    </Photo>
  );
}

export function CoverActions({ tournament }) {
  const navigation = useNavigation();
  const { apiBaseUrl, sharing } = useServices();
  const [shareTournament] = useAsyncAction(() =>
    sharing.shareText(
      `Follow ${tournament.name} on Kickslot: ${apiBaseUrl}/open/tournaments/${tournament.id}`,
    ),
  );
  return (
    <>
      <IconButton
        icon="share-variant"
        variant="overlay"
        label="Share tournament"
        onPress={shareTournament}
      />
      {tournament.canOrganise && (
        <IconButton
          icon="cog"
          variant="overlay"
          label="Manage tournament"
          onPress={() =>
            navigation.navigate('TournamentManagement', {
              tournamentId: tournament.id,
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { gap: spacing.xs, padding: spacing.lg, alignItems: 'flex-start' },
});
