import { IconTile } from '../../../components';
import { Crest } from '../../teams/components/Crest';

export function ConversationIcon({ conversation: { team }, size }) {
  return team ? (
    <Crest team={team} size={size} />
  ) : (
    <IconTile icon="soccer" size={size} isRound />
  );
}
