import { isEqual, pick } from 'es-toolkit';

import { UserError } from '../../../model/userError';

/** One record before and after an action. Undefined means that it did not exist. */
export interface RecordChange<Item> {
  id: string;
  before: Item | undefined;
  after: Item | undefined;
}

export function createUndoConflictError(): UserError {
  return new UserError('This has changed since, so it can no longer be undone.');
}

/**
 * Returns `current` without `change`, keeping later changes to other fields. Throws when a field
 * of `change` has changed again.
 */
export function revertChange<Item extends object>(
  { before, after }: RecordChange<Item>,
  current: Item | undefined,
): Item | undefined {
  if (isEqual(current, after)) return before;
  if (!before || !after || !current) throw createUndoConflictError();
  const changedFields = (Object.keys(after) as (keyof Item)[]).filter(
    (field) => !isEqual(before[field], after[field]),
  );
  if (changedFields.some((field) => !isEqual(current[field], after[field])))
    throw createUndoConflictError();
  return { ...current, ...pick(before, changedFields) };
}
