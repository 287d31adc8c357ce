export function describeSimOrder() {
  return {};
}
