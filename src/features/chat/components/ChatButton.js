import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';
import { useUnreadMessageCount } from '../useUnreadMessageCount';

/** `conversationId` is the id of the team or match. */
export function ChatButton({ conversationId, label }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="message-text-outline"
      label={label}
      variant="primary"
      badgeCount={useUnreadMessageCount(conversationId)}
      onPress={() =>
        navigation.navigate('Chat', { conversationId }, { pop: true })
      }
    />
  );
}
