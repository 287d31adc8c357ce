export function describeWallet() {
  return {};
}
