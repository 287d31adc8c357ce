export function PackBuilder() {
  return null;
}
