import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Opens an unseen celebration once the calling screen has focus, so it interrupts no task. */
export function usePendingCelebration(tournamentId) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openedIdRef = useRef(null);

  useEffect(() => {
    if (isFocused && tournamentId && tournamentId !== openedIdRef.current) {
      openedIdRef.current = tournamentId;
      navigation.navigate('Celebration', { tournamentId });
    }
  }, [isFocused, navigation, tournamentId]);
}
