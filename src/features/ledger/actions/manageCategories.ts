import type { AppContext } from '../../../db/appContext';
import { getSettings, updateSettings } from '../../../db/settings';
import type { CategoryId } from '../../../model/categories';
import { createId } from '../../../model/identifiers';
import { UserError } from '../../../model/userError';
import { listCategories } from '../queries/listCategories';

const DEFAULT_ICON = 'tag-outline';

/** Adds a category of the user's own, or changes the one with `id`. Returns its id. */
export function saveCategory(
  { database }: AppContext,
  { id, name, icon }: { id?: CategoryId; name: string; icon?: string },
): Promise<CategoryId> {
  return database.write(async (writer) => {
    const { customCategories } = await getSettings(writer, 'ledger');
    const existing = customCategories.find((other) => other.id === id);
    const category = {
      id: existing?.id ?? createId(),
      name: name.trim(),
      icon: icon ?? existing?.icon ?? DEFAULT_ICON,
    };
    if (category.name === '') throw new UserError('Enter a name for the category.');
    const duplicate = (await listCategories(writer)).find(
      (other) =>
        other.id !== category.id && other.name.toLowerCase() === category.name.toLowerCase(),
    );
    if (duplicate) throw new UserError(`You already have a category called ${duplicate.name}.`);

    await updateSettings(writer, 'ledger', {
      customCategories: existing
        ? customCategories.map((other) => (other === existing ? category : other))
        : [...customCategories, category],
    });
    return category.id;
  });
}

/** Removes a category of the user's own. Its transactions move to Other. */
export function deleteCategory({ database }: AppContext, categoryId: CategoryId): Promise<void> {
  return database.write(async (writer) => {
    const { customCategories } = await getSettings(writer, 'ledger');
    const remaining = customCategories.filter(({ id }) => id !== categoryId);
    if (remaining.length === customCategories.length)
      throw new UserError('Only a category that you added can be deleted.');
    await updateSettings(writer, 'ledger', { customCategories: remaining });

    const transactions = await writer.selectRecords('transactions', 'WHERE category = ?', [
      categoryId,
    ]);
    await writer.upsertRecords(
      'transactions',
      transactions.map((transaction) => ({
        ...transaction,
        category: 'other',
        editedFields: transaction.editedFields.filter((field) => field !== 'category'),
      })),
    );
    const rules = await writer.findRecords('merchants');
    await writer.removeRecords(
      'merchants',
      rules.filter(({ category }) => category === categoryId).map(({ id }) => id),
    );
  });
}
