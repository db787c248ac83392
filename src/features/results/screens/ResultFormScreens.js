import {
  useAgreeWithResultMutation,
  useDisputeResultMutation,
  useReportResultMutation,
} from '../../../api';
import { Screen, ScreenHeader } from '../../../components';
import { ResultForm } from '../components/ResultForm';

function ResultFormScreen({ title, navigation, route, ...formProps }) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ResultForm
        {...formProps}
        matchId={route.params.matchId}
        onSaved={() =>
          navigation.popTo('Match', { matchId: route.params.matchId })
        }
      />
    </Screen>
  );
}

export function ReportResultScreen(props) {
  const { matchId } = props.route.params;
  const [reportResult] = useReportResultMutation();
  return (
    <ResultFormScreen
      {...props}
      title="Report result"
      note="The other captain has 48 hours to object. An edit restarts that time."
      submitLabel="Send result"
      onSubmit={resultRequest =>
        reportResult({ matchId, resultRequest }).unwrap()
      }
    />
  );
}

export function AmendResultScreen(props) {
  const { matchId } = props.route.params;
  const [agreeWithResult] = useAgreeWithResultMutation();
  return (
    <ResultFormScreen
      {...props}
      mode="amend"
      title="Your players"
      note="Saving confirms the score. To change it, dispute the result instead."
      submitLabel="Save and agree"
      onSubmit={agreementRequest =>
        agreeWithResult({ matchId, agreementRequest }).unwrap()
      }
    />
  );
}

export function DisputeResultScreen(props) {
  const { matchId } = props.route.params;
  const [disputeResult] = useDisputeResultMutation();
  return (
    <ResultFormScreen
      {...props}
      mode="dispute"
      title="Dispute result"
      note="Both versions go to an admin, or to the organiser in a tournament. Neither counts until it is decided."
      submitLabel="Send dispute"
      onSubmit={disputeRequest =>
        disputeResult({ matchId, disputeRequest }).unwrap()
      }
    />
  );
}
