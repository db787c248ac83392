import { useDispatch } from 'react-redux';
import { api, useReplyToMatchMutation } from '../../../api';
import { Button, Row } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

const OPTIONS = [
  { value: 'in', label: "I'm in", icon: 'check', variant: 'primary' },
  { value: 'out', label: 'Out', icon: 'close', variant: 'danger' },
];

export function ReplyButtons({ matchId, reply, buttonStyle }) {
  const dispatch = useDispatch();
  const [replyToMatch, { originalArgs }] = useReplyToMatchMutation();
  const [sendReply, isSending] = useAsyncAction(async value => {
    const attendance = await replyToMatch({
      matchId,
      attendanceRequest: { reply: value },
    }).unwrap();
    dispatch(
      api.util.updateQueryData('getAttendance', { matchId }, () => attendance),
    );
  });
  return (
    <Row role="radiogroup" aria-label="Your reply">
      {OPTIONS.map(({ value, label, icon, variant }) => (
        <Button
          key={value}
          isCompact
          requiresNetwork
          role="radio"
          aria-checked={value === reply}
          label={label}
          icon={value === reply ? icon : undefined}
          variant={value === reply ? variant : 'secondary'}
          isLoading={
            isSending && originalArgs?.attendanceRequest.reply === value
          }
          onPress={() => sendReply(value)}
          style={buttonStyle}
        />
      ))}
    </Row>
  );
}
