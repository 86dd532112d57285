import { getSettings } from '../../../db/settings';
import { useAction } from '../../../hooks/useAction';
import { useAppContext } from '../../../hooks/useAppContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { SwitchRow } from '../../../ui/SwitchRow';
import { setBillerSendersEnabled } from '../senderAllowlist';

export function BillerSendersRow() {
  const { sms } = useAppContext().device;
  const { data: settings } = useDatabaseQuery(getSettings<'sms'>, 'sms');
  const setEnabled = useAction(setBillerSendersEnabled);
  if (!sms.isSupported || !settings) return null;
  return (
    <SwitchRow
      label="Read billers’ messages"
      description="Takes the exact amount and due date from your electricity, gas and phone providers."
      value={settings.areBillersEnabled}
      onChange={(isEnabled) => setEnabled.run({ isEnabled })}
    />
  );
}
