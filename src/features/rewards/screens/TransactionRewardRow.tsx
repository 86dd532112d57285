export function TransactionRewardRow(_props: { transactionId: string }) {
  return null;
}
