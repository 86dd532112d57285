import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Button, Checkbox, Section } from './controls';

const STATE_LABELS = { pending: 'Payment pending', purchased: 'Pro' };

export function StoreSection({ phone }: { phone: DevPhone }) {
  const purchase = usePhoneState(phone, phone.getPurchase);
  const isReachable = usePhoneState(phone, phone.isStoreReachable);
  return (
    <Section title="Store" status={purchase ? STATE_LABELS[purchase.state] : 'Free tier'}>
      <Button onClick={phone.completePurchase} isDisabled={purchase?.state === 'purchased'}>
        {purchase?.state === 'pending' ? 'Clear payment' : 'Grant Pro'}
      </Button>
      <Button onClick={phone.refundPurchase} isDisabled={!purchase}>
        Refund Pro
      </Button>
      <Checkbox label="Reachable" isChecked={isReachable} onChange={phone.setStoreReachable} />
    </Section>
  );
}
