import { useNavigation } from '@react-navigation/native';
import { ActionBar, Button } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { getKeyHalf } from '../challengeLabels';
import { PayHalfButton } from './PayHalfButton';

/** The user's next step, if there is one: pay, authorise or accept. */
export function ChallengeActionBar({ challenge, onAccept }) {
  const navigation = useNavigation();
  const { label, amount } = getKeyHalf(challenge);

  function renderButton() {
    if (challenge.canPay) {
      return <PayHalfButton challenge={challenge} />;
    }
    if (challenge.status !== 'open' || challenge.mandateStatus === 'approved') {
      return null;
    }
    return challenge.ownSide === 'poster' ? (
      <Button
        requiresNetwork
        label="Authorise"
        onPress={() =>
          navigation.navigate('ChallengeMandate', { challengeId: challenge.id })
        }
      />
    ) : (
      <Button requiresNetwork label="Accept" onPress={onAccept} />
    );
  }

  const button = renderButton();
  return (
    button && (
      <ActionBar
        caption={label}
        value={formatMoney(amount, challenge.currency)}
      >
        {button}
      </ActionBar>
    )
  );
}
