export function BackupAttentionRow() {
  return null;
}
