import { useGetMatchResultQuery } from '../../../api';
import {
  Card,
  CardSkeleton,
  Notice,
  Pill,
  QueryState,
  Row,
  Text,
} from '../../../components';
import { useSavedQuery } from '../../../hooks/useSavedQuery';
import { hasTwoTeams } from '../../matches/matchLabels';
import { getTeam } from '../resultDraft';
import { formatTimeLeft } from '../resultLabels';
import { ResultActions } from './ResultActions';
import { ResultSummary } from './ResultSummary';

const STATUS_PILLS = {
  none: { label: 'Not reported', tone: 'neutral' },
  reported: { label: 'Reported', tone: 'warning', icon: 'timer-sand' },
  disputed: { label: 'Disputed', tone: 'error', icon: 'flag' },
  confirmed: { label: 'Confirmed', tone: 'success', icon: 'check' },
};

function describeNextStep(match, resultState) {
  const { status, canReport, answerableReportId } = resultState;
  if (status === 'none') {
    return canReport
      ? 'Enter the score and the scorers. The other captain then confirms them.'
      : 'No captain has reported the result yet.';
  }
  if (status === 'disputed') {
    const decider = match.tournamentId
      ? 'The organiser or an admin'
      : 'An admin';
    return `The captains disagree. ${decider} will decide.`;
  }
  const objector = answerableReportId
    ? 'you object'
    : 'the other captain objects';
  return `It counts unless ${objector}. ${formatTimeLeft(resultState.secondsUntilConfirmation)}.`;
}

function describeWalkover(match, absence) {
  return absence === 'both'
    ? 'Walkover: both teams were absent, so both lose.'
    : `Walkover: ${getTeam(match, absence).name} didn't play.`;
}

function DisputedVersions({ match, reports }) {
  return reports.map(({ id, side, result, reason }) => (
    <Card key={id}>
      <Text variant="caption" color="accent">
        According to {getTeam(match, side).name}
      </Text>
      <Notice tone="neutral" icon="format-quote-open" message={reason} />
      <ResultSummary match={match} result={result} />
    </Card>
  ));
}

function ResultCard({ match, resultState }) {
  const { status, result, reports, absence } = resultState;
  const isDisputed = status === 'disputed';
  return (
    <>
      <Card>
        <Row justify="space-between">
          <Text variant="section" role="heading">
            Result
          </Text>
          <Pill {...STATUS_PILLS[status]} />
        </Row>
        {result && !isDisputed && (
          <ResultSummary match={match} result={result} />
        )}
        {absence && (
          <Text color="muted">{describeWalkover(match, absence)}</Text>
        )}
        {status !== 'confirmed' && (
          <Text color="muted">{describeNextStep(match, resultState)}</Text>
        )}
        <ResultActions match={match} resultState={resultState} />
      </Card>
      {isDisputed && <DisputedVersions match={match} reports={reports} />}
    </>
  );
}

export function ResultSection({ match }) {
  const isShown =
    hasTwoTeams(match) &&
    (match.status === 'finished' || match.resultStatus === 'confirmed');
  const query = useSavedQuery(
    `result:${match.id}`,
    useGetMatchResultQuery({ matchId: match.id }, { skip: !isShown }),
  );
  return isShown ? (
    <QueryState query={query} skeleton={<CardSkeleton count={1} />}>
      {resultState => <ResultCard match={match} resultState={resultState} />}
    </QueryState>
  ) : null;
}
