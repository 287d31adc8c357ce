export function StoreMap() {
  return null;
}
