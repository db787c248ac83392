import { useDispatch } from 'react-redux';
import { api } from '../../../api';
import {
  IconButton,
  ListRow,
  SavedAtNote,
  Screen,
  ScreenBody,
  Stack,
  TabHeader,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import { OwnPlayerProfile } from '../../reputation/components/OwnPlayerProfile';
import { ProfileCard } from '../../reputation/components/ProfileCard';
import { BackOfficeRow } from '../components/BackOfficeRow';
import { useAccount, useAccountQuery } from '../useAccount';

const ROLE_LABELS = { owner: 'Owner', admin: 'Admin' };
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
  const dispatch = useDispatch();
  const account = useAccount();
  const accountQuery = useAccountQuery({ refetchOnMountOrArgChange: false });

  function refreshProfile() {
    dispatch(api.util.invalidateTags(['account']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  const renderLink = ({ routeName, ...row }) => (
    <ListRow
      key={routeName}
      {...row}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen>
      <TabHeader eyebrow={`@${account.username}`} title="Profile">
        <IconButton
          icon="pencil-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScreenBody onRefresh={refreshProfile}>
        {account.role === 'player' ? (
          <OwnPlayerProfile>{PLAYER_LINKS.map(renderLink)}</OwnPlayerProfile>
        ) : (
          <>
            <ProfileCard
              user={account}
              subtitle={joinDetails(
                ROLE_LABELS[account.role],
                account.region.city,
              )}
            />
            <Stack>
              {account.role === 'admin' ? (
                <BackOfficeRow />
              ) : (
                OWNER_LINKS.map(renderLink)
              )}
            </Stack>
          </>
        )}
        <SavedAtNote query={accountQuery} />
      </ScreenBody>
    </Screen>
  );
}
