import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useGetMatchQuery, useGetMatchResultQuery } from '../../../api';
import {
  DiscardGuard,
  EmptyState,
  FormTextField,
  Notice,
  QueryState,
  ScreenBody,
  SubmitFooter,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { hasTwoTeams } from '../../matches/matchLabels';
import {
  buildPlayerRequests,
  buildResultRequest,
  createDraft,
  hasShootout,
  listSidePlayers,
} from '../resultDraft';
import { PlayerStatsEditor } from './PlayerStatsEditor';
import { ScoreEditor, ShootoutEditor } from './ScoreEditor';

function buildRequest(mode, { draft, reason }, resultState) {
  const { answerableReportId: reportId, captainSide } = resultState;
  if (mode === 'amend') {
    const players = buildPlayerRequests(listSidePlayers(draft, captainSide));
    return { reportId, players };
  }
  const result = buildResultRequest(draft, resultState.needsShootoutOnDraw);
  return mode === 'dispute' ? { reportId, result, reason } : result;
}

function LoadedResultForm({
  match,
  initialState,
  mode,
  note,
  submitLabel,
  onSubmit,
  onSaved,
}) {
  // A refetch must not make the form answer a report that the user has not seen.
  const [resultState] = useState(initialState);
  const { result, durationMinutes, captainSide } = resultState;
  const form = useApiForm({
    defaultValues: {
      draft: createDraft(match, result, durationMinutes),
      reason: '',
    },
    onSubmit: async values => {
      await onSubmit(buildRequest(mode, values, resultState));
      onSaved();
    },
  });
  const { field } = useController({ control: form.control, name: 'draft' });
  const editorProps = { match, draft: field.value, onChange: field.onChange };
  const isAmending = mode === 'amend';

  return (
    <>
      <ScreenBody>
        <ScoreEditor {...editorProps} isLocked={isAmending} />
        {!isAmending &&
          hasShootout(field.value, resultState.needsShootoutOnDraw) && (
            <ShootoutEditor {...editorProps} />
          )}
        {mode === 'dispute' && (
          <FormTextField
            form={form}
            name="reason"
            label="What's wrong with their result?"
            placeholder="Their last goal came after the final whistle."
            multiline
            maxLength={1000}
          />
        )}
        <PlayerStatsEditor
          {...editorProps}
          durationMinutes={durationMinutes}
          initialSide={captainSide ?? 'home'}
          lockedSide={isAmending ? captainSide : null}
        />
        <Notice tone="neutral" message={note} />
      </ScreenBody>
      <SubmitFooter form={form} label={submitLabel} />
      <DiscardGuard form={form} />
    </>
  );
}

/**
 * Edits the score and the players' statistics, starting from the match's current result.
 * `onSubmit` calls the API with a ResultRequest, or with an AgreementRequest in `mode` "amend"
 * and a DisputeRequest in `mode` "dispute".
 */
export function ResultForm({ matchId, mode = 'enter', ...props }) {
  const matchQuery = useGetMatchQuery({ matchId });
  const resultQuery = useGetMatchResultQuery({ matchId });
  return (
    <QueryState query={matchQuery}>
      {match => (
        <QueryState query={resultQuery}>
          {resultState =>
            hasTwoTeams(match) ? (
              <LoadedResultForm
                {...props}
                mode={mode}
                match={match}
                initialState={resultState}
              />
            ) : (
              <EmptyState
                icon="scoreboard-outline"
                tone="neutral"
                title="No result to enter"
                message="A result needs two teams."
              />
            )
          }
        </QueryState>
      )}
    </QueryState>
  );
}
