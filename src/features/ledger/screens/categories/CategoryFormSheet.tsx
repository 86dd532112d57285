import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import type { Category, CategoryId } from '../../../../model/categories';
import { ChoiceField } from '../../../../ui/fields/ChoiceField';
import { TextField } from '../../../../ui/fields/TextField';
import { FormSheet } from '../../../../ui/FormSheet';
import { saveCategory } from '../../actions/manageCategories';
import { categoryFormSchema } from '../../rules/ledgerForms';

const ICON_OPTIONS = Object.entries({
  'tag-outline': 'General',
  'gift-outline': 'Gifts',
  'baby-face-outline': 'Children',
  paw: 'Pets',
  dumbbell: 'Fitness',
  'briefcase-outline': 'Work',
  'hand-heart-outline': 'Giving',
  broom: 'Household',
  'car-outline': 'Vehicle',
}).map(([icon, label]) => ({ value: icon, label, icon }));

interface CategoryFormSheetProps {
  /** Absent for a new category. */
  category?: Category;
  onSaved?: (categoryId: CategoryId) => void;
  onClose: () => void;
}

export function CategoryFormSheet({ category, onSaved, onClose }: CategoryFormSheetProps) {
  const { control, formState, handleSubmit, setError } = useSchemaForm(categoryFormSchema, {
    name: category?.name ?? '',
    icon: category?.icon ?? 'tag-outline',
  });
  const save = useAction(saveCategory, {
    onSuccess(categoryId) {
      onClose();
      onSaved?.(categoryId);
    },
    onError: (message) => setError('name', { message }),
  });
  return (
    <FormSheet
      title={category ? 'Edit category' : 'New category'}
      submitLabel="Save category"
      hasChanges={formState.isDirty}
      isPending={save.isPending}
      onSubmit={handleSubmit((values) => save.run({ ...values, id: category?.id }))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" />
      <ChoiceField control={control} name="icon" label="Icon" options={ICON_OPTIONS} />
    </FormSheet>
  );
}
