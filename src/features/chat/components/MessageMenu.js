import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BottomSheet, Card, ListRow, Stack, Text } from '../../../components';
import { useAccount } from '../../account/useAccount';
import { formatMessageDay, formatMessageTime } from '../chatLabels';

/**
 * The sheet that a long press on `message` opens. An action's `onSelect` is called once the sheet
 * is hidden, so it may open another sheet.
 */
export function MessageMenu({ message, onDiscard, onSafetyAction, onDismiss }) {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(true);
  const [selectedAction, setSelectedAction] = useState(null);
  const { sender, text, createdAt, status } = message;
  const isOwn = sender.id === useAccount().id;

  const actions = [
    !isOwn && {
      icon: 'account-outline',
      title: 'View profile',
      onSelect: () => navigation.navigate('Player', { userId: sender.id }),
    },
    !isOwn && {
      icon: 'flag-outline',
      title: 'Report message',
      onSelect: () => onSafetyAction('report'),
    },
    !isOwn && {
      icon: 'cancel',
      tone: 'error',
      title: 'Block player',
      onSelect: () => onSafetyAction('block'),
    },
    status === 'failed' && {
      icon: 'trash-can-outline',
      tone: 'error',
      title: 'Discard message',
      onSelect: () => onDiscard(message),
    },
  ].filter(Boolean);

  function selectAction(action) {
    setSelectedAction(action);
    setIsVisible(false);
  }

  function handleHidden() {
    onDismiss();
    selectedAction?.onSelect();
  }

  return (
    <BottomSheet
      title={isOwn ? 'Your message' : sender.nickname}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={handleHidden}
    >
      <Card>
        <Text selectable variant="input">
          {text}
        </Text>
        <Text variant="detail" color="muted">
          {formatMessageDay(createdAt)} · {formatMessageTime(createdAt)} · Hold
          the text to copy it
        </Text>
      </Card>
      <Stack>
        {actions.map(action => (
          <ListRow
            key={action.title}
            icon={action.icon}
            tone={action.tone}
            title={action.title}
            onPress={() => selectAction(action)}
          />
        ))}
      </Stack>
    </BottomSheet>
  );
}
