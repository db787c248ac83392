import { useGetTournamentQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';

export const useSavedTournament = tournamentId =>
  useSavedQuery(
    `tournament:${tournamentId}`,
    useGetTournamentQuery({ tournamentId }),
  );
