import type { DevPhone } from '../devPhone';
import { usePhoneTime } from '../usePhoneTime';

export function SystemBars({ phone }: { phone: DevPhone }) {
  const time = usePhoneTime(phone, { timeStyle: 'short', hourCycle: 'h23' });
  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        {time}
        <svg width="44" height="12" fill="currentColor">
          <path d="M0 12 13 0v12z" />
          <rect x="20" y="1" width="21" height="11" rx="3" />
          <rect x="42" y="4.5" width="2" height="4" rx="1" />
        </svg>
      </div>
      <div className="gesture-bar" />
    </div>
  );
}
