export function describeGame() {
  return {};
}
