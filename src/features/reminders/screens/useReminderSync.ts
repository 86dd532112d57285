import type { ReminderSource } from '../reminderSource';

export function useReminderSync(_sources: readonly ReminderSource[]): void {}
