import { useListCampaignsInfiniteQuery } from '../../../api';
import {
  EmptyState,
  IconButton,
  PaginatedList,
  Screen,
  ScreenHeader,
} from '../../../components';
import { CampaignCard } from '../components/CampaignCard';

export function CampaignsScreen({ navigation }) {
  const query = useListCampaignsInfiniteQuery();
  const openForm = () => navigation.navigate('CampaignForm');
  return (
    <Screen>
      <ScreenHeader
        title="Banner campaigns"
        subtitle="Each player counts once a day"
      >
        <IconButton
          icon="plus"
          label="New campaign"
          variant="primary"
          onPress={openForm}
        />
      </ScreenHeader>
      <PaginatedList
        query={query}
        renderItem={campaign => <CampaignCard campaign={campaign} />}
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title="Fill your quiet hours"
            message="Put a banner on the Home screen of players in the regions you choose."
            actionLabel="Create a campaign"
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
}
