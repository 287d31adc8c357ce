export function VipPanel() {
  return null;
}
