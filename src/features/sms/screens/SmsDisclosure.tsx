import { Row } from '../../../ui/Row';

/** What Google Play requires the user to see before the SMS permission prompt. */
export function SmsDisclosure() {
  return (
    <>
      <Row
        icon="message-text-outline"
        iconTone="accent"
        title="Reads your bank’s SMS alerts"
        subtitle="To log spends and dues as they arrive, also while the app is closed."
      />
      <Row
        icon="eye-off-outline"
        iconTone="accent"
        title="Ignores everything else"
        subtitle="Personal texts and one-time codes are skipped. No message text is kept."
      />
      <Row
        icon="cellphone-lock"
        iconTone="accent"
        title="Nothing leaves this phone"
        subtitle="No account, no server, no ads. Your ledger is encrypted here."
      />
    </>
  );
}
