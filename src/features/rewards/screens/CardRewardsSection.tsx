export function CardRewardsSection(_props: { cardId: string }) {
  return null;
}
