import { useNavigation } from '@react-navigation/native';
import { ActionBar, Button } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatCountdown } from '../../../utils/time';
import { getKeyHalf, needsMandate } from '../challengeLabels';
import { PayHalfButton } from './PayHalfButton';

/** The user's next step, if there is one: pay, authorise or accept. */
export function ChallengeActionBar({ challenge, secondsLeft, onAccept }) {
  const navigation = useNavigation();
  const { label, amount } = getKeyHalf(challenge);

  function renderButton() {
    if (challenge.canPay) {
      return <PayHalfButton challenge={challenge} />;
    }
    if (needsMandate(challenge)) {
      return (
        <Button
          requiresNetwork
          label="Authorise"
          onPress={() =>
            navigation.navigate('ChallengeMandate', {
              challengeId: challenge.id,
            })
          }
        />
      );
    }
    return challenge.status === 'open' && challenge.ownSide !== 'poster' ? (
      <Button requiresNetwork label="Accept" onPress={onAccept} />
    ) : null;
  }

  const button = renderButton();
  return (
    button && (
      <ActionBar
        caption={
          challenge.canPay && secondsLeft !== null
            ? `Due in ${formatCountdown(secondsLeft)}`
            : label
        }
        value={formatMoney(amount, challenge.currency)}
      >
        {button}
      </ActionBar>
    )
  );
}
