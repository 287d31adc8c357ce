import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  Skeleton,
  Text,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { playTapHaptic } from '../../lib/haptics';
import { brand, radius } from '../../theme';
import { resolveScannedText } from './resolveScannedText';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/**
 * Scans a scratch card or a payment request. It fills a form and never pays. `route.params.formName`
 * is the screen for typing instead, if that is not the previous one.
 */
export function ScannerScreen({ route: { params }, navigation }) {
  const { t } = useFormat();
  const isFocused = useIsFocused();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [hasUnknownCode, setHasUnknownCode] = useState(false);
  // The camera reports one code many times before the next render.
  const hasActed = useRef(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  function handleScan({ data }) {
    if (hasActed.current) return;
    const route = resolveScannedText(data);
    setHasUnknownCode(!route);
    if (!route) return;

    hasActed.current = true;
    playTapHaptic();
    navigation.popTo(route.name, route.params);
  }

  const footer = (
    <Button
      variant="outline"
      icon="edit-3"
      label={t('scanner.typeInstead')}
      onPress={() => (params?.formName ? navigation.replace(params.formName) : navigation.goBack())}
    />
  );
  if (!permission?.granted || hasCameraFailed) {
    const action = permission?.canAskAgain
      ? { label: t('scanner.allowCamera'), onPress: requestPermission }
      : { label: t('common.openSettings'), onPress: Linking.openSettings };
    return (
      <Screen title={t('scanner.title')} footer={footer}>
        {permission ? (
          <EmptyState
            icon="camera-off"
            title={t('scanner.noCamera')}
            message={t('scanner.noCameraMessage')}
            action={!hasCameraFailed && action}
          />
        ) : (
          <Skeleton heights={[320]} />
        )}
      </Screen>
    );
  }

  const torchButton = (
    <IconButton
      isFramed
      icon={isTorchOn ? 'zap-off' : 'zap'}
      label={t('scanner.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <Screen title={t('scanner.title')} trailing={torchButton} footer={footer}>
      <View style={styles.viewfinder}>
        {isFocused && (
          <CameraView
            style={StyleSheet.absoluteFill}
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={handleScan}
            onMountError={() => setHasCameraFailed(true)}
          />
        )}
        <View style={styles.frame} />
      </View>
      {hasUnknownCode ? (
        <Notice tone="warning" message={t('scanner.unknownCode')} />
      ) : (
        <Text tone="secondary" align="center">
          {t('scanner.hint')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.hero,
    overflow: 'hidden',
    backgroundColor: brand.ink,
  },
  frame: {
    width: 220,
    height: 220,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: brand.orange,
  },
});
