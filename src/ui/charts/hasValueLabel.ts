/** Of adjacent highlighted bars only the tallest shows its value, since the labels would overlap. */
export function hasValueLabel(
  bars: readonly { value: number; isHighlighted?: boolean }[],
  index: number,
): boolean {
  function getHeight(barIndex: number): number {
    const bar = bars[barIndex];
    return bar?.isHighlighted ? bar.value : -Infinity;
  }

  return getHeight(index) > getHeight(index - 1) && getHeight(index) >= getHeight(index + 1);
}
