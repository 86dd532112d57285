import { type } from 'arktype';

import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { dateInput } from '../../../../model/inputs';
import { Button } from '../../../../ui/Button';
import { DateField } from '../../../../ui/fields/DateField';
import { Block, Inline } from '../../../../ui/layout';
import { Screen } from '../../../../ui/Screen';
import { Text } from '../../../../ui/Text';
import { setAnniversary } from '../../actions/applyCatalogueEntry';

const anniversarySchema = type({ anniversary: dateInput });

export function AnniversaryStep({ cardId, onDone }: { cardId: string; onDone: () => void }) {
  const form = useSchemaForm(anniversarySchema, { anniversary: '' });
  const save = useAction(setAnniversary, {
    onSuccess: onDone,
    onError: (message) => form.setError('anniversary', { message }),
  });
  return (
    <Screen
      title="Card anniversary"
      footer={
        <Inline>
          <Button label="Skip" variant="secondary" isExpanded onPress={onDone} />
          <Button
            label="Save"
            isExpanded
            isPending={save.isPending}
            onPress={form.handleSubmit(({ anniversary }) => save.run({ cardId, anniversary }))}
          />
        </Inline>
      }
    >
      <Block>
        <Text>
          Terms saved. The annual fee and its waiver count from the day your card was issued.
        </Text>
        <DateField
          control={form.control}
          name="anniversary"
          label="Issued on"
          hint="If unsure, use the 1st of the card’s “Valid from” month."
        />
      </Block>
    </Screen>
  );
}
