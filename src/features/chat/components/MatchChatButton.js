import { useAccount } from '../../account/useAccount';
import { ChatButton } from './ChatButton';

/** Renders nothing for a viewer who is not in the line-up. */
export function MatchChatButton({ match }) {
  const account = useAccount();
  return match.lineUp.some(({ user }) => user.id === account.id) ? (
    <ChatButton conversationId={match.id} label="Match chat" />
  ) : null;
}
