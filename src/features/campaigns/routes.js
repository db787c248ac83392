import { CampaignFormScreen } from './screens/CampaignFormScreen';
import { CampaignsScreen } from './screens/CampaignsScreen';

export const campaignRoutes = [
  { name: 'Campaigns', component: CampaignsScreen, path: 'owner/campaigns' },
  { name: 'CampaignForm', component: CampaignFormScreen },
];
