import { useState } from 'react';
import {
  IconButton,
  ListRow,
  SavedAtNote,
  Screen,
  ScreenBody,
  Stack,
  TabHeader,
} from '../../../components';
import { NicknameSheet } from '../components/NicknameSheet';
import { ProfileCard } from '../components/ProfileCard';
import { useAccount, useAccountQuery } from '../useAccount';

const PLAYER_LINKS = [
  {
    routeName: 'Bookings',
    icon: 'calendar-check',
    title: 'My bookings',
    subtitle: 'Upcoming matches and receipts',
  },
  {
    routeName: 'Teams',
    icon: 'shield-account',
    title: 'My teams',
    subtitle: 'Rosters and invitations',
  },
];
const OWNER_LINKS = [
  {
    routeName: 'Campaigns',
    icon: 'bullhorn',
    title: 'Banner campaigns',
    subtitle: "Promote your fields on players' home screens",
  },
];

export function ProfileScreen({ navigation }) {
  const account = useAccount();
  const accountQuery = useAccountQuery({ refetchOnMountOrArgChange: false });
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const links = account.role === 'player' ? PLAYER_LINKS : OWNER_LINKS;
  return (
    <Screen>
      <TabHeader eyebrow={`@${account.username}`} title="Profile">
        <IconButton
          icon="pencil-outline"
          label="Edit nickname"
          onPress={() => setOpenSheet('nickname')}
        />
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScreenBody onRefresh={accountQuery.refetch}>
        <ProfileCard account={account} />
        <Stack>
          {links.map(({ routeName, ...row }) => (
            <ListRow
              key={routeName}
              {...row}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </Stack>
        <SavedAtNote query={accountQuery} />
      </ScreenBody>
      <NicknameSheet
        isVisible={openSheet === 'nickname'}
        onClose={closeSheet}
      />
    </Screen>
  );
}
