import { useDispatch } from 'react-redux';
import { api } from '../../../api';
import {
  IconButton,
  SavedAtNote,
  Screen,
  ScreenBody,
  TabHeader,
} from '../../../components';
import { joinDetails } from '../../../utils/text';
import { OwnPlayerProfile } from '../../reputation/components/OwnPlayerProfile';
import { ProfileCard } from '../../reputation/components/ProfileCard';
import { AdminLinks } from '../components/AdminLinks';
import { OwnerLinks } from '../components/OwnerLinks';
import { PlayerLinks } from '../components/PlayerLinks';
import { useAccount, useAccountQuery } from '../useAccount';

const ROLE_LABELS = { owner: 'Owner', admin: 'Admin' };

export function ProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const account = useAccount();
  const accountQuery = useAccountQuery({ refetchOnMountOrArgChange: false });

  function refreshProfile() {
    dispatch(api.util.invalidateTags(['account', 'complexes']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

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
          <OwnPlayerProfile>
            <PlayerLinks />
          </OwnPlayerProfile>
        ) : (
          <>
            <ProfileCard
              user={account}
              subtitle={joinDetails(
                ROLE_LABELS[account.role],
                account.region.city,
              )}
            />
            {account.role === 'admin' ? <AdminLinks /> : <OwnerLinks />}
          </>
        )}
        <SavedAtNote query={accountQuery} />
      </ScreenBody>
    </Screen>
  );
}
