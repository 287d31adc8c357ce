import { useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { showToast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { MINUTE_MS } from '../../lib/contract';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

/** Resolves to `{lat, lng}`, or to null without the permission. Rejects if location is off. */
async function readPosition() {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;

  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/**
 * The phone's position, which stays in memory. The permission is requested unprompted only once;
 * `requestPosition` asks again, or opens Settings if the system no longer does.
 */
export function usePosition() {
  const { t } = useFormat();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['position'],
    queryFn: readPosition,
    staleTime: 0,
    gcTime: 0,
  });

  useEffect(() => {
    async function requestFirstPermission() {
      const { status } = await Location.getForegroundPermissionsAsync();
      if (status !== Location.PermissionStatus.UNDETERMINED) return;
      await Location.requestForegroundPermissionsAsync();
      await refetch();
    }
    // Without a position, the list stays alphabetical.
    requestFirstPermission().catch(() => {});
  }, [refetch]);

  async function requestPosition() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && !canAskAgain) return Linking.openSettings();

    await Location.requestForegroundPermissionsAsync();
    if ((await refetch()).isError) showToast(t('stores.locationOff'));
  }

  return { position: data, isLocating: isFetching, requestPosition };
}
