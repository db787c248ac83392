import { PlayerScreen } from './screens/PlayerScreen';
import { PlayersNearbyScreen } from './screens/PlayersNearbyScreen';

export const playerRoutes = [
  { name: 'PlayersNearby', component: PlayersNearbyScreen, path: 'players' },
  { name: 'Player', component: PlayerScreen, path: 'players/:userId' },
];
