const CANONICAL_TIME = /^(?:[01]\d|2[0-3])(?::[0-5]\d){1,2}$/;
const TIME_FIELDS = /^(\d+)[:.](\d\d)(?:[:.](\d\d))?/;

/** Converts the text of a `time` token to HH:MM or HH:MM:SS on the 24-hour clock. */
export function parseTime(text: string): string | null {
  if (CANONICAL_TIME.test(text)) return text;
  const [, hourText = '', minute = '', second] = TIME_FIELDS.exec(text) ?? [];
  let hour = Number(hourText);
  if (text.includes('pm') && hour < 12) hour += 12;
  if (text.includes('am') && hour === 12) hour = 0;
  const time = `${String(hour).padStart(2, '0')}:${minute}${second === undefined ? '' : `:${second}`}`;
  return CANONICAL_TIME.test(time) ? time : null;
}
