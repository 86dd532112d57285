export function ClaimAttentionRow() {
  return null;
}
