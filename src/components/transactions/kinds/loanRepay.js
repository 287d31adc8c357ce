export function describeLoanRepay() {
  return {};
}
