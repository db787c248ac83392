import { ChatScreen } from './screens/ChatScreen';

export const chatRoutes = [
  { name: 'Chat', component: ChatScreen, path: 'chats/:conversationId' },
];
