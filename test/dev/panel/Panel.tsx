import type { DevPhone } from '../devPhone';
import { AppSection } from './AppSection';
import { ClockSection } from './ClockSection';
import { InboxSection } from './InboxSection';
import { MailSection } from './MailSection';
import { NotificationShade } from './NotificationShade';
import { PermissionSection } from './PermissionSection';
import { SecuritySection } from './SecuritySection';
import { SmsSection } from './SmsSection';
import { StoreSection } from './StoreSection';

export function Panel({ phone }: { phone: DevPhone }) {
  return (
    <aside className="panel" aria-label="Phone controls">
      <div className="panel-column">
        <SmsSection phone={phone} />
        <NotificationShade phone={phone} />
      </div>
      <div className="panel-column">
        <AppSection phone={phone} />
        <PermissionSection phone={phone} />
        <InboxSection phone={phone} />
        <ClockSection phone={phone} />
        <StoreSection phone={phone} />
        <SecuritySection phone={phone} />
        <MailSection phone={phone} />
      </div>
    </aside>
  );
}
