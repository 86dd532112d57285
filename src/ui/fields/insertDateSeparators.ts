/** Adds the slashes of DD/MM/YYYY while digits are typed, since a number keypad has no slash. */
export function insertDateSeparators(text: string): string {
  return text.replace(/^(\d\d)(\d+)$/, '$1/$2').replace(/^(\d\d?\/\d\d)(\d+)$/, '$1/$2');
}
