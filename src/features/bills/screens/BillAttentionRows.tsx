export function BillAttentionRows() {
  return null;
}
