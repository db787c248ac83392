import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Icon, Photo, Pill, Row, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import {
  describeFormat,
  describeProgress,
  describeTeamCount,
  joinTeamNames,
} from '../tournamentLabels';

function listTags({ champions, ownTeams, canOrganise, requestCount }) {
  return [
    champions.length > 0 && {
      icon: 'trophy',
      tone: 'accent',
      label: joinTeamNames(champions),
    },
    ownTeams.length > 0 && { tone: 'info', label: 'Your team' },
    canOrganise && { tone: 'violet', label: 'You organise' },
    requestCount > 0 && {
      tone: 'warning',
      label: formatCount(requestCount, 'request'),
    },
  ].filter(Boolean);
}

export function TournamentCard({ tournament }) {
  const navigation = useNavigation();
  const tags = listTags(tournament);
  return (
    <Card
      isFlush
      onPress={() =>
        navigation.navigate('Tournament', { tournamentId: tournament.id })
      }
    >
      <Photo
        image={tournament.banner ?? tournament.cover}
        fallbackKey={tournament.id}
        style={styles.banner}
      >
        <Pill
          tone={tournament.isOpenForEntry ? 'success' : 'overlay'}
          label={describeProgress(tournament)}
        />
      </Photo>
      <Row style={styles.body}>
        <Stack fill gap="xs">
          <Text variant="section">{tournament.name}</Text>
          <Text variant="detail" color="muted">
            {joinDetails(
              describeFormat(tournament),
              describeTeamCount(tournament),
              tournament.regionName,
            )}
          </Text>
          {tags.length > 0 && (
            <Row wrap gap="xs" style={styles.tags}>
              {tags.map(tag => (
                <Pill key={tag.tone} {...tag} />
              ))}
            </Row>
          )}
        </Stack>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { height: 140, padding: spacing.md, alignItems: 'flex-start' },
  body: { paddingHorizontal: 14, paddingVertical: spacing.md },
  tags: { marginTop: spacing.xs },
});
