import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { usePhoneTime } from '../usePhoneTime';

export function Launcher({ phone }: { phone: DevPhone }) {
  const isClosed = usePhoneState(phone, phone.getAppState) === 'closed';
  const time = usePhoneTime(phone, { timeStyle: 'short' });
  return (
    <div className="launcher">
      <time>{time}</time>
      <p>The app is {isClosed ? 'closed' : 'in the background'}. It still receives bank alerts.</p>
      <button className="dev-button" onClick={phone.openApp}>
        Open the app
      </button>
    </div>
  );
}
