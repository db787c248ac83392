import { StyleSheet } from 'react-native';
import {
  PhotoScreenBody,
  RowCard,
  SavedAtNote,
  Stack,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { useAccount } from '../../account/useAccount';
import { listEntries } from '../tournamentLabels';
import { AboutSection } from './AboutSection';
import { CaptainEntrySection } from './CaptainEntrySection';
import { EntryManager } from './EntryManager';
import { EntryRow } from './EntryRow';
import { StartFooter } from './StartFooter';
import { CoverActions, TournamentCover } from './TournamentCover';

function AdmittedTeams({ tournament }) {
  const entries = listEntries(tournament, 'admitted');
  return entries.length === 0 ? (
    <Text color="muted">No team is in yet.</Text>
  ) : (
    <RowCard title="Teams">
      {entries.map(({ team }) => (
        <EntryRow key={team.id} team={team} />
      ))}
    </RowCard>
  );
}

export function DraftTournament({ tournament, query }) {
  const isPlayer = useAccount().role === 'player';
  return (
    <>
      <PhotoScreenBody
        title={tournament.name}
        actions={<CoverActions tournament={tournament} />}
        onRefresh={query.refetch}
      >
        <TournamentCover tournament={tournament} />
        <Stack gap="xl" style={styles.content}>
          <AboutSection tournament={tournament} />
          {isPlayer && <CaptainEntrySection tournament={tournament} />}
          {tournament.canOrganise ? (
            <EntryManager tournament={tournament} />
          ) : (
            <AdmittedTeams tournament={tournament} />
          )}
          <SavedAtNote query={query} />
        </Stack>
      </PhotoScreenBody>
      {tournament.canOrganise && <StartFooter tournament={tournament} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
