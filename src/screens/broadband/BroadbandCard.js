export function BroadbandCard() {
  return null;
}
