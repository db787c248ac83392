import { listPageItems, useListCampaignsInfiniteQuery } from '../../../api';
import {
  EmptyState,
  IconButton,
  PaginatedList,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { CampaignCard } from '../components/CampaignCard';

export function CampaignsScreen({ navigation }) {
  const query = useListCampaignsInfiniteQuery();
  const hasCampaigns = listPageItems(query.currentData).length > 0;
  const openForm = () => navigation.navigate('CampaignForm');
  return (
    <Screen>
      <ScreenHeader title="Campaigns">
        <IconButton
          icon="plus"
          label="New campaign"
          variant="primary"
          onPress={openForm}
        />
      </ScreenHeader>
      <PaginatedList
        query={query}
        header={
          hasCampaigns ? (
            <Text variant="detail" color="muted">
              Views and taps count each player once a day.
            </Text>
          ) : null
        }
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
