import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import {
  Button,
  FormFooter,
  ProcessorPage,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { showToast } from '../../../store/toastSlice';
import { Spinner } from '../../checkout/components/Spinner';
import { useMandate } from '../useMandate';

const OUTCOME_MESSAGES = {
  approved: 'All set. Your half is paid when a team accepts.',
  rejected: "That wasn't authorised. We'll ask you to pay when a team accepts.",
};

/** The poster authorises the later charge of their half. */
export function MandateScreen({ navigation, route }) {
  const { challengeId } = route.params;
  const dispatch = useDispatch();
  const { query, status, refreshMandate } = useMandate(challengeId);
  const outcomeMessage = OUTCOME_MESSAGES[status];

  useEffect(() => {
    if (outcomeMessage) {
      dispatch(showToast(outcomeMessage));
      navigation.popTo('Challenge', { challengeId });
    }
  }, [challengeId, dispatch, navigation, outcomeMessage]);

  return (
    <Screen>
      <ScreenHeader
        title="Authorise your half"
        subtitle="Your challenge is posted"
      />
      <QueryState
        query={query}
        skeleton={<Spinner message="Opening the payment page" />}
      >
        {({ url }) => <ProcessorPage url={url} onPageLoad={refreshMandate} />}
      </QueryState>
      <FormFooter>
        <Text variant="detail" color="muted" align="center">
          If you skip this, you have 30 minutes to pay once a team accepts.
        </Text>
        <Button
          variant="secondary"
          label="Skip for now"
          onPress={() => navigation.popTo('Challenge', { challengeId })}
        />
      </FormFooter>
    </Screen>
  );
}
