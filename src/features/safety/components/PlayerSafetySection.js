import { useState } from 'react';
import { useGetPlayerBlockQuery } from '../../../api';
import { ListRow, SectionHeader, Stack } from '../../../components';
import { useAccount } from '../../account/useAccount';
import { BlockPlayerSheet } from './BlockPlayerSheet';
import { ReportSheet } from './ReportSheet';
import { UnblockButton } from './UnblockButton';

/** Renders nothing on the viewer's own profile. */
export function PlayerSafetySection({ player }) {
  const isOwnProfile = player.id === useAccount().id;
  const { currentData: block } = useGetPlayerBlockQuery(
    { userId: player.id },
    { skip: isOwnProfile },
  );
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  if (isOwnProfile) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Safety" icon="shield-check-outline" />
      <Stack>
        <ListRow
          icon="flag-outline"
          tone="neutral"
          title="Report player"
          subtitle="Tell Kickslot's team what's wrong"
          onPress={() => setOpenSheet('report')}
        />
        {block?.isBlocked ? (
          <ListRow
            icon="cancel"
            tone="neutral"
            title="You blocked this player"
            trailing={<UnblockButton player={player} />}
          />
        ) : (
          <ListRow
            icon="cancel"
            tone="error"
            title="Block player"
            subtitle="Hide their messages and invitations"
            onPress={() => setOpenSheet('block')}
          />
        )}
      </Stack>
      <ReportSheet
        targetKind="player"
        targetId={player.id}
        isVisible={openSheet === 'report'}
        onClose={closeSheet}
      />
      <BlockPlayerSheet
        player={player}
        isVisible={openSheet === 'block'}
        onClose={closeSheet}
      />
    </>
  );
}
