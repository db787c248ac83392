import { useGetCampaignOptionsQuery, useListRegionsQuery } from '../../../api';
import {
  EmptyState,
  QueryState,
  Screen,
  ScreenHeader,
} from '../../../components';
import { CampaignForm } from '../components/CampaignForm';

export function CampaignFormScreen({ navigation, route }) {
  const campaign = route.params?.campaign;
  const optionsQuery = useGetCampaignOptionsQuery();
  const regionsQuery = useListRegionsQuery();
  return (
    <Screen>
      <ScreenHeader title={campaign ? 'Edit campaign' : 'New campaign'} />
      <QueryState query={optionsQuery}>
        {({ targets, today }) =>
          targets.length === 0 ? (
            <EmptyState
              icon="soccer-field"
              title="Nothing to promote yet"
              message="A banner leads players to one of your fields or tournaments. Add a field first."
              actionLabel="Go to Fields"
              onAction={() =>
                navigation.popTo('Tabs', { screen: 'OwnerFields' })
              }
            />
          ) : (
            <QueryState query={regionsQuery}>
              {({ items }) => (
                <CampaignForm
                  campaign={campaign}
                  targets={targets}
                  regions={items}
                  today={today}
                />
              )}
            </QueryState>
          )
        }
      </QueryState>
    </Screen>
  );
}
