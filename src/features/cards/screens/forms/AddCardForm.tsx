import { useAppNavigation } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { listIssuers } from '../../../../model/issuers';
import { Button } from '../../../../ui/Button';
import { AmountField } from '../../../../ui/fields/AmountField';
import { NumberField } from '../../../../ui/fields/NumberField';
import { SelectField } from '../../../../ui/fields/SelectField';
import { Block } from '../../../../ui/layout';
import { Screen } from '../../../../ui/Screen';
import { Text } from '../../../../ui/Text';
import { addCard } from '../../actions/addCard';
import { newCardInput, UNLISTED_ISSUER } from '../../rules/cardInputs';
import { DEFAULT_DUE_OFFSET_DAYS } from '../../rules/inferCycle';
import { DEFAULT_GRACE_DAYS } from '../../rules/resolveCard';
import { FIELDS } from './cardFields';
import { LastBillFields } from './LastBillFields';

// Their cards come from SBI Card and BOBCARD, whose alerts would not match the bank's id.
const BANKS_WITH_CARD_SUBSIDIARY = ['sbi', 'bob'];

const ISSUER_OPTIONS = [
  ...listIssuers()
    .filter(({ id, kind }) => kind !== 'wallet' && !BANKS_WITH_CARD_SUBSIDIARY.includes(id))
    .map(({ id, name }) => ({ value: id, label: name })),
  { value: UNLISTED_ISSUER, label: 'Another bank' },
];

export function AddCardForm() {
  const navigation = useAppNavigation();
  const { control, formState, handleSubmit } = useSchemaForm(newCardInput, {
    issuerId: '',
    digits: '',
    statementDay: '',
    dueOffsetDays: String(DEFAULT_DUE_OFFSET_DAYS),
    graceDays: String(DEFAULT_GRACE_DAYS),
    limit: '',
    lastBillStatus: '',
    lastBillTotal: '',
  });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const save = useAction(addCard, {
    onSuccess(cardId) {
      allowLeaving();
      navigation.replace('CardDetail', { cardId });
    },
  });
  const submitForm = handleSubmit((newCard) => save.run(newCard));
  return (
    <Screen
      title="Add a card"
      footer={<Button label="Save card" isPending={save.isPending} onPress={submitForm} />}
    >
      <Block>
        <Text variant="detail" tone="muted">
          Rewards, fee and lounges need no typing: you pick the card from a list next.
        </Text>
        <SelectField control={control} name="issuerId" label="Bank" options={ISSUER_OPTIONS} />
        <NumberField control={control} name="digits" label="Last four digits" maxLength={4} />
        <NumberField control={control} {...FIELDS.statementDay} />
        <LastBillFields control={control} />
        <NumberField control={control} {...FIELDS.dueOffsetDays} />
        <NumberField control={control} {...FIELDS.graceDays} />
        <AmountField control={control} {...FIELDS.limit} />
      </Block>
    </Screen>
  );
}
