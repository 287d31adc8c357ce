/**
 * The phone features that a browser lacks, as the entry point handed them to App.
 * @type {{
 *   secureStore: {getItemAsync: Function, setItemAsync: Function, deleteItemAsync: Function},
 *   pickContactNumber: () => Promise<string | undefined>,
 *   shareViewAsImage: (viewRef: object) => Promise<void>,
 *   loadStoreMap: () => object,
 * }}
 */
export const nativeModules = {};

export function setNativeModules(modules) {
  Object.assign(nativeModules, modules);
}
