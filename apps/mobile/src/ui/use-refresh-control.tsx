import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './theme';

/** Returns a `refreshControl` element whose spinner shows only for a refresh that the user pulled. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.secondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
