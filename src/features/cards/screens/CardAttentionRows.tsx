export function CardAttentionRows() {
  return null;
}
