export function InvitePanel() {
  return null;
}
