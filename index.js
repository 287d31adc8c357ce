import { registerRootComponent } from 'expo';
import * as secureStore from 'expo-secure-store';
import { App } from './src/App';
import { pickContactNumber } from './src/native/pickContactNumber';
import { shareViewAsImage } from './src/native/shareViewAsImage';

const apiOptions = { baseURL: process.env.EXPO_PUBLIC_API_URL };
const nativeModules = {
  secureStore,
  pickContactNumber,
  shareViewAsImage,
  loadStoreMap: () => require('./src/native/StoreMap'),
};

registerRootComponent(() => <App apiOptions={apiOptions} nativeModules={nativeModules} />);
