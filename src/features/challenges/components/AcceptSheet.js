import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getErrorMessage, useAcceptChallengeMutation } from '../../../api';
import {
  AmountRow,
  BottomSheet,
  Button,
  Card,
  Notice,
  OptionCard,
  Stack,
  Text,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { formatPeriod } from '../../../utils/time';
import { useOpenPayment } from '../../checkout/usePayment';

function TeamOptions({ options, selectedOption, onSelect }) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Your team">
      {options.map(option => (
        <OptionCard
          key={option.team.id}
          title={option.team.name}
          subtitle={formatCount(option.team.memberCount, 'player')}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option.team.id)}
        />
      ))}
    </Stack>
  );
}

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
      <Card>
        <Text variant="row">{formatPeriod(challenge)}</Text>
        <AmountRow
          label="Field and fee"
          amount={challenge.total}
          currency={currency}
        />
        <AmountRow
          isTotal
          label="Your team's half"
          amount={opponentHalf.amount}
          currency={currency}
        />
      </Card>
      {options.length > 0 && (
        <TeamOptions
          options={options}
          selectedOption={option}
          onSelect={setTeamId}
        />
      )}
      <Text variant="detail" color="muted">
        Both teams have 30 minutes to pay, or you get a full refund. If you
        cancel a confirmed match within 24 hours of kick-off, the deposit is
        kept from your half.
      </Text>
    </BottomSheet>
  );
}
