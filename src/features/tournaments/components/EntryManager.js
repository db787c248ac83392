import { useState } from 'react';
import {
  useAdmitTournamentEntryMutation,
  useSetEntrySeedMutation,
} from '../../../api';
import { IconButton, ListRow, Notice, RowCard } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import { listEntries } from '../tournamentLabels';
import { EntryRow } from './EntryRow';
import { GhostTeamSheet } from './GhostTeamSheet';
import { RemoveEntrySheet } from './RemoveEntrySheet';

function ManagedEntryRow({ tournament, entry, onRemove }) {
  const { team, seed, status } = entry;
  const isOffline = useIsOffline();
  const [admitTournamentEntry] = useAdmitTournamentEntryMutation();
  const [setEntrySeed] = useSetEntrySeedMutation();
  const path = { tournamentId: tournament.id, teamId: team.id };
  const [sendRequest, isPending] = useAsyncAction((mutate, body) =>
    mutate({ ...path, ...body }).unwrap(),
  );
  const isDisabled = isOffline || isPending;
  const isSeeded = tournament.format === 'knockout' && seed !== null;
  return (
    <EntryRow team={team} note={isSeeded && `Seed ${seed}`}>
      {isSeeded && seed > 1 && (
        <IconButton
          icon="arrow-up"
          variant="plain"
          label={`Seed ${team.name} higher`}
          isDisabled={isDisabled}
          onPress={() =>
            sendRequest(setEntrySeed, { seedRequest: { seed: seed - 1 } })
          }
        />
      )}
      <IconButton
        icon="close"
        variant="plain"
        label={`${status === 'requested' ? 'Decline' : 'Remove'} ${team.name}`}
        isDisabled={isDisabled}
        onPress={() => onRemove(team)}
      />
      {status === 'requested' && (
        <IconButton
          icon="check"
          variant="primary"
          label={`Admit ${team.name}`}
          isDisabled={isDisabled}
          onPress={() => sendRequest(admitTournamentEntry)}
        />
      )}
    </EntryRow>
  );
}

/** The organiser's lists of requests and admitted teams. */
export function EntryManager({ tournament }) {
  const removal = useSheetSelection();
  const [isAddingTeam, setIsAddingTeam] = useState(false);
  const renderRows = status =>
    listEntries(tournament, status).map(entry => (
      <ManagedEntryRow
        key={entry.team.id}
        tournament={tournament}
        entry={entry}
        onRemove={removal.open}
      />
    ));
  return (
    <>
      <RowCard title="Asking to enter">{renderRows('requested')}</RowCard>
      <RowCard title="Teams">
        {renderRows('admitted')}
        {tournament.isOpenForEntry && (
          <ListRow
            icon="plus"
            title="Add a team by name"
            subtitle="For a team that isn't on Kickslot"
            onPress={() => setIsAddingTeam(true)}
          />
        )}
      </RowCard>
      {tournament.isOpenForEntry && (
        <Notice
          tone="neutral"
          icon="share-variant"
          message="Captains on Kickslot ask to enter from this page. Share it with them."
        />
      )}
      <GhostTeamSheet
        tournament={tournament}
        isVisible={isAddingTeam}
        onClose={() => setIsAddingTeam(false)}
      />
      <RemoveEntrySheet tournament={tournament} selection={removal} />
    </>
  );
}
