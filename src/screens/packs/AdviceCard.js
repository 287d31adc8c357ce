export function AdviceCard() {
  return null;
}
