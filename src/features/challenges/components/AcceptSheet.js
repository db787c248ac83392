import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getErrorMessage, useAcceptChallengeMutation } from '../../../api';
import {
  BottomSheet,
  Button,
  Card,
  InputFrame,
  Notice,
  Stack,
  Text,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatPeriod } from '../../../utils/time';
import { useOpenPayment } from '../../checkout/usePayment';
import { formatFieldName } from '../../fields/fieldLabels';
import { HalfBreakdown } from './HalfBreakdown';
import { TeamPicker } from './TeamPicker';

function getRefusalMessage(challenge, option) {
  if (challenge.status !== 'open') {
    return 'This challenge is no longer open.';
  }
  return option
    ? option.refusalMessage
    : 'Only a captain can accept. Create a team, or ask your captain.';
}

/** Shows the amount before anything is charged, or why the user cannot accept. */
export function AcceptSheet({ challenge, isVisible, onClose }) {
  const navigation = useNavigation();
  const [acceptChallenge] = useAcceptChallengeMutation();
  const [teamId, setTeamId] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const { acceptanceOptions: options, opponentHalf, currency } = challenge;
  const option =
    options.find(({ team }) => team.id === teamId) ??
    options.find(({ refusalMessage }) => !refusalMessage) ??
    options[0];
  const [acceptAndPay, isPending] = useOpenPayment(
    async () => {
      setErrorMessage(null);
      const payment = await acceptChallenge({
        challengeId: challenge.id,
        acceptanceRequest: { teamId: option.team.id },
      }).unwrap();
      onClose();
      return payment;
    },
    error => setErrorMessage(getErrorMessage(error)),
  );
  const refusalMessage = !isPending && getRefusalMessage(challenge, option);

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  function renderButton() {
    if (!refusalMessage) {
      return (
        <Button
          requiresNetwork
          label={`Accept and pay ${formatMoney(opponentHalf.amount, currency)}`}
          isLoading={isPending}
          onPress={acceptAndPay}
        />
      );
    }
    if (challenge.status === 'open' && !option) {
      return (
        <Button label="Create a team" onPress={() => openScreen('TeamForm')} />
      );
    }
    return option?.team.memberCount < challenge.field.format ? (
      <Button
        label="Invite players"
        onPress={() => openScreen('Team', { teamId: option.team.id })}
      />
    ) : (
      <Button variant="secondary" label="Not now" onPress={onClose} />
    );
  }

  return (
    <BottomSheet
      title={`Play ${challenge.team.name}?`}
      isVisible={isVisible && challenge.ownSide !== 'opponent'}
      onClose={onClose}
      onHidden={() => setErrorMessage(null)}
      footer={
        <>
          <Notice
            tone={errorMessage ? 'error' : 'warning'}
            message={errorMessage ?? refusalMessage}
          />
          {renderButton()}
        </>
      }
    >
      {option && (
        <InputFrame label="Your team">
          <TeamPicker
            teams={options.map(({ team }) => team)}
            value={option.team.id}
            onChange={setTeamId}
          />
        </InputFrame>
      )}
      <Card>
        <Stack>
          <Text variant="row">{formatPeriod(challenge)}</Text>
          <Text variant="detail" color="muted">
            {formatFieldName(challenge.field)}
          </Text>
        </Stack>
        <HalfBreakdown
          price={challenge.price}
          fee={challenge.fee}
          halfAmount={opponentHalf.amount}
          currency={currency}
        />
      </Card>
      {!refusalMessage && (
        <Text variant="detail" color="muted">
          Both teams have 30 minutes to pay. If the other team doesn't, you get
          a full refund. If you cancel a confirmed match within 24 hours of
          kick-off, the deposit is kept from your half.
        </Text>
      )}
    </BottomSheet>
  );
}
