export function describeBroadband() {
  return {};
}
