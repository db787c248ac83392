import { useState } from 'react';
import {
  IconButton,
  ListRow,
  SavedAtNote,
  Screen,
  ScreenBody,
  SectionHeader,
  Stack,
  TabHeader,
} from '../../../components';
import { LegalLinks } from '../../auth/components/LegalLinks';
import { NicknameSheet } from '../components/NicknameSheet';
import { ProfileCard } from '../components/ProfileCard';
import { RegionSheet } from '../components/RegionSheet';
import { SignOutRow } from '../components/SignOutRow';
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
        <SectionHeader title="Account" />
        <Stack>
          <ListRow
            title="Region"
            subtitle={account.region.name}
            icon="map-marker"
            onPress={() => setOpenSheet('region')}
          />
          <SignOutRow />
        </Stack>
        <LegalLinks />
        <SavedAtNote query={accountQuery} />
      </ScreenBody>
      <NicknameSheet
        isVisible={openSheet === 'nickname'}
        onClose={closeSheet}
      />
      <RegionSheet isVisible={openSheet === 'region'} onClose={closeSheet} />
    </Screen>
  );
}
