import { InfoStrip, Stack, Text } from '../../../components';
import { describeFormat, describeTeamCount } from '../tournamentLabels';

export function AboutSection({ tournament }) {
  return (
    <Stack gap="sm">
      <InfoStrip
        items={[
          { icon: 'trophy-outline', label: describeFormat(tournament) },
          { icon: 'shield-outline', label: describeTeamCount(tournament) },
        ]}
      />
      {tournament.description ? <Text>{tournament.description}</Text> : null}
      <Text variant="detail" color="muted">
        Organised by {tournament.organiserName} in {tournament.regionName}
      </Text>
    </Stack>
  );
}
