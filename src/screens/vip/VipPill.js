export function VipPill() {
  return null;
}
