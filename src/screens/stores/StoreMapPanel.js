import Constants from 'expo-constants';
import { Platform, StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { nativeModules } from '../../lib/nativeModules';
import { useIsOffline } from '../../lib/stores/connectivityStore';
import { radius, spacing, useTheme } from '../../theme';
import { getEnclosingRegion } from './geography';

/** The map needs a connection for its tiles, and on Android it crashes without a Google key. */
export function useCanShowMap() {
  const isOffline = useIsOffline();
  const hasMapProvider =
    Platform.OS !== 'android' || Boolean(Constants.expoConfig?.extra?.hasAndroidMapKey);
  return hasMapProvider && !isOffline;
}

/** Marks all `stores`, and frames `framedStores`, of which there is at least one. */
export function StoreMapPanel({ stores, framedStores, showsPosition, onSelect }) {
  const { localize } = useFormat();
  const { colors } = useTheme();
  const { StoreMap } = nativeModules.loadStoreMap();
  const markers = stores.map((store) => ({
    id: store.id,
    label: localize(store),
    coordinate: { latitude: store.lat, longitude: store.lng },
  }));
  return (
    <View style={[styles.panel, { borderColor: colors.border }]}>
      <StoreMap
        markers={markers}
        region={getEnclosingRegion(framedStores)}
        showsPosition={showsPosition}
        onSelect={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    borderWidth: 1,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
});
