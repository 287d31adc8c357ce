export function LoanCard() {
  return null;
}
