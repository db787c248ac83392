import { RefreshControl } from 'react-native';
import { useColors } from '../theme';
import { useAsyncAction } from './useAsyncAction';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const colors = useColors();
  const [refresh, isRefreshing] = useAsyncAction(() => onRefresh());
  return onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  ) : undefined;
}
