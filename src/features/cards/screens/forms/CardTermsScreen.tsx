import type { ScreenProps } from '../../../../hooks/navigation';
import { CardLoader } from '../CardLoader';
import { AnnualFeeForm } from './AnnualFeeForm';
import { BillingForm } from './BillingForm';
import { ChargesForm } from './ChargesForm';
import { LoungesForm } from './LoungesForm';

const FORMS = {
  billing: BillingForm,
  annualFee: AnnualFeeForm,
  lounges: LoungesForm,
  charges: ChargesForm,
};

export function CardTermsScreen({ route }: ScreenProps<'CardTerms'>) {
  const Form = FORMS[route.params.section];
  return <CardLoader cardId={route.params.cardId}>{(card) => <Form card={card} />}</CardLoader>;
}
