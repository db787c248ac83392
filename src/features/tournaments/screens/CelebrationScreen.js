import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  useGetCelebrationQuery,
  useMarkCelebrationSeenMutation,
} from '../../../api';
import {
  Button,
  Confetti,
  FormFooter,
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSavedQuery } from '../../../hooks/useSavedQuery';
import { useServices } from '../../../services/ServicesContext';
import { DarkThemeProvider } from '../../../theme/ThemeProvider';
import { CelebrationPoster } from '../components/CelebrationPoster';

function Celebration({ tournamentId, celebration, onShowTournament }) {
  const { captureView, sharing } = useServices();
  const [markCelebrationSeen] = useMarkCelebrationSeenMutation();
  const posterRef = useRef(null);
  const [sharePoster, isSharing] = useAsyncAction(async () =>
    sharing.shareFile({
      fileName: 'kickslot-champions.png',
      mimeType: 'image/png',
      base64: await captureView(posterRef),
    }),
  );

  useEffect(() => {
    markCelebrationSeen({ tournamentId });
  }, [markCelebrationSeen, tournamentId]);

  return (
    <>
      <ScreenBody isFlush style={styles.body}>
        <CelebrationPoster ref={posterRef} celebration={celebration} />
      </ScreenBody>
      <FormFooter>
        <Button
          icon="share-variant"
          label="Share"
          isLoading={isSharing}
          onPress={sharePoster}
        />
        <Button
          variant="secondary"
          label={celebration.format === 'league' ? 'Final table' : 'Bracket'}
          onPress={onShowTournament}
        />
      </FormFooter>
      <Confetti />
    </>
  );
}

export function CelebrationScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const query = useSavedQuery(
    `tournament:${tournamentId}:celebration`,
    useGetCelebrationQuery({ tournamentId }),
  );
  return (
    <DarkThemeProvider>
      <Screen>
        <ScreenHeader title="Full time" />
        <QueryState query={query}>
          {celebration => (
            <Celebration
              tournamentId={tournamentId}
              celebration={celebration}
              onShowTournament={() =>
                navigation.popTo('Tournament', { tournamentId })
              }
            />
          )}
        </QueryState>
      </Screen>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({ body: { justifyContent: 'center' } });
