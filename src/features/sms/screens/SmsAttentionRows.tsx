export function SmsAttentionRows() {
  return null;
}
