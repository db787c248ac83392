import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, Pill, SectionHeader, Stack, Tabs } from '../../../components';
import { spacing } from '../../../theme';
import { PlayerList } from '../../players/components/PlayerList';
import { useAccount } from '../../account/useAccount';
import { hasTwoTeams } from '../matchLabels';

const ORIGIN_LABELS = { booker: 'Booker', invitee: 'Invited', guest: 'Guest' };
const REPLY_PILLS = {
  in: { label: 'In', tone: 'success', icon: 'check' },
  out: { label: 'Out', tone: 'error', icon: 'close' },
};

function PlayerTags({ entry, team }) {
  const roleLabel =
    entry.user.id === team?.captainId ? 'Captain' : ORIGIN_LABELS[entry.origin];
  return (
    <Stack gap="xs" align="flex-end" style={styles.tags}>
      {roleLabel && <Pill label={roleLabel} />}
      {entry.reply && <Pill {...REPLY_PILLS[entry.reply]} />}
    </Stack>
  );
}

function SideList({ entries, team }) {
  if (entries.length === 0) {
    return <Notice tone="neutral" message="No players on Kickslot." />;
  }
  return (
    <PlayerList
      users={entries.map(entry => entry.user)}
      renderAccessory={user => (
        <PlayerTags
          entry={entries.find(entry => entry.user === user)}
          team={team}
        />
      )}
    />
  );
}

/** Opens on the user's own side. */
export function LineUpSection({ match }) {
  const account = useAccount();
  const ownEntry = match.lineUp.find(({ user }) => user.id === account.id);
  const [side, setSide] = useState(ownEntry?.side ?? 'home');
  const listSide = sideName =>
    match.lineUp.filter(entry => entry.side === sideName);

  if (!hasTwoTeams(match)) {
    return (
      <>
        <SectionHeader title="Line-up" icon="account-group" />
        <SideList entries={match.lineUp} team={match.homeTeam} />
      </>
    );
  }
  const teams = { home: match.homeTeam, away: match.awayTeam };
  const options = Object.entries(teams).map(([value, team]) => ({
    value,
    label: `${team.name} · ${listSide(value).length}`,
  }));
  return (
    <>
      <SectionHeader title="Line-ups" icon="account-group" />
      <Tabs options={options} value={side} onChange={setSide} />
      <SideList entries={listSide(side)} team={teams[side]} />
    </>
  );
}

const styles = StyleSheet.create({ tags: { paddingVertical: spacing.sm } });
