import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAgreeWithResultMutation } from '../../../api';
import { Button, ConfirmSheet, Row } from '../../../components';

function AgreeButton({ match, report, label, variant }) {
  const [agreeWithResult] = useAgreeWithResultMutation();
  // Keeps the version that the user saw, even if the report is edited meanwhile.
  const [shownReport, setShownReport] = useState(report);
  const [isVisible, setIsVisible] = useState(false);
  const { homeScore, awayScore } = shownReport.result;

  function openSheet() {
    setShownReport(report);
    setIsVisible(true);
  }

  return (
    <>
      <Button
        isCompact
        requiresNetwork
        icon="check"
        variant={variant}
        label={label}
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isVisible}
        title="Confirm this result?"
        message={`${match.homeTeam.name} ${homeScore}–${awayScore} ${match.awayTeam.name}. It will count in records and statistics, and captains can't change it afterwards.`}
        confirmLabel="Confirm result"
        onConfirm={() =>
          agreeWithResult({
            matchId: match.id,
            agreementRequest: { reportId: shownReport.id },
          }).unwrap()
        }
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

/** What the viewing captain can do next. */
export function ResultActions({ match, resultState }) {
  const navigation = useNavigation();
  const { status, canReport, answerableReportId, reports } = resultState;
  const report = reports.find(({ id }) => id === answerableReportId);
  const getLinkProps = routeName => ({
    isCompact: true,
    requiresNetwork: true,
    onPress: () => navigation.navigate(routeName, { matchId: match.id }),
  });

  if (canReport) {
    return (
      <Button
        {...getLinkProps('ReportResult')}
        variant={status === 'none' ? 'primary' : 'secondary'}
        label={status === 'none' ? 'Report result' : 'Edit report'}
      />
    );
  }
  if (!report) {
    return null;
  }
  if (status === 'disputed') {
    return (
      <AgreeButton
        match={match}
        report={report}
        variant="secondary"
        label="Accept their version"
      />
    );
  }
  return (
    <>
      <AgreeButton match={match} report={report} label="Agree" />
      <Row wrap>
        <Button
          {...getLinkProps('AmendResult')}
          variant="secondary"
          label="Amend our players"
          style={styles.action}
        />
        <Button
          {...getLinkProps('DisputeResult')}
          variant="danger"
          label="Dispute"
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
