export function describeLoan() {
  return {};
}
