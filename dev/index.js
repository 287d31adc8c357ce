import { prepareZXingModule } from 'barcode-detector';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { StyleSheet, View } from 'react-native';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { App } from '../src/App';
import { MusicOutput } from './preview/MusicOutput';
import { remeasureSlidersOnTouch } from './preview/remeasureSliders';
import { SmsBanner } from './preview/SmsBanner';
import { browserModules } from './preview/browserModules';

// The API, the simulator and the preview listen on three consecutive ports.
const getOrigin = (portOffset) => `http://127.0.0.1:${Number(window.location.port) + portOffset}`;
const apiOptions = { baseURL: getOrigin(-2) };

// expo-camera's browser scanner would load this file from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(zxingWasm).uri } });
remeasureSlidersOnTouch();

function Preview() {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <App apiOptions={apiOptions} nativeModules={browserModules} />
        <MusicOutput />
        {!navigator.webdriver && <SmsBanner simulatorUrl={getOrigin(-1)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#3F3F46' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});

registerRootComponent(Preview);
