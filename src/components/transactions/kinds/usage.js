export function describeUsage() {
  return {};
}
