import { useState, type ReactNode } from 'react';

import { getSettings } from '../../../../db/settings';
import { useAppNavigation } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { BUILT_IN_CATEGORIES, type Category } from '../../../../model/categories';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { IconButton } from '../../../../ui/IconButton';
import { QueryResult } from '../../../../ui/QueryResult';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { deleteCategory } from '../../actions/manageCategories';
import { CategoryFormSheet } from './CategoryFormSheet';

export function CategoriesScreen() {
  const query = useDatabaseQuery(getSettings<'ledger'>, 'ledger');
  const { requestConfirmation } = useFeedback();
  const deletion = useAction(deleteCategory);
  const [openForm, setOpenForm] = useState<{ category?: Category } | null>(null);

  function confirmDeletion({ id, name }: Category) {
    requestConfirmation({
      title: `Delete ${name}?`,
      message: 'Its transactions will move to Other.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deletion.run(id),
    });
  }

  return (
    <Screen
      title="Categories"
      actions={<IconButton icon="plus" label="Add a category" onPress={() => setOpenForm({})} />}
    >
      <QueryResult query={query}>
        {({ customCategories }) =>
          customCategories.length > 0 ? (
            <Section title="Your own">
              {customCategories.map((category) => (
                <CategoryRow
                  key={category.id}
                  category={category}
                  action={
                    <>
                      <IconButton
                        icon="pencil-outline"
                        label={`Edit ${category.name}`}
                        onPress={() => setOpenForm({ category })}
                      />
                      <IconButton
                        icon="trash-can-outline"
                        label={`Delete ${category.name}`}
                        onPress={() => confirmDeletion(category)}
                      />
                    </>
                  }
                />
              ))}
            </Section>
          ) : null
        }
      </QueryResult>
      <Section title="Built in">
        {BUILT_IN_CATEGORIES.map((category) => (
          <CategoryRow key={category.id} category={category} />
        ))}
      </Section>
      {openForm ? <CategoryFormSheet {...openForm} onClose={() => setOpenForm(null)} /> : null}
    </Screen>
  );
}

function CategoryRow({ category, action }: { category: Category; action?: ReactNode }) {
  const navigation = useAppNavigation();
  const { id, name, icon } = category;
  return (
    <Row
      icon={icon}
      title={name}
      action={action}
      onPress={() =>
        navigation.navigate('TransactionList', { title: name, filter: { categories: [id] } })
      }
    />
  );
}
