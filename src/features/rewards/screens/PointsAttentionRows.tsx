export function PointsAttentionRows() {
  return null;
}
