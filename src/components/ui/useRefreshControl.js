import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { brand, useTheme } from '../../theme';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, or none without it. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={brand.orange}
      colors={[brand.orange]}
      progressBackgroundColor={colors.card}
    />
  );
}
