import type { DevPhone } from '../devPhone';
import { usePhoneState } from '../usePhoneState';
import { Button, Section } from './controls';

export function NotificationShade({ phone }: { phone: DevPhone }) {
  const notifications = usePhoneState(phone, phone.listNotifications);
  const scheduledCount = usePhoneState(phone, phone.listScheduledNotifications).length;
  return (
    <Section title="Notifications" status={`${scheduledCount} scheduled`}>
      {notifications.length === 0 ? <p className="panel-hint">No notifications.</p> : null}
      {notifications.map(({ id, title, body, actions }) => (
        <article key={id} className="notification" aria-label={title}>
          <button className="notification-body" onClick={() => phone.pressNotification(id)}>
            <strong>{title}</strong>
            {body}
          </button>
          <button
            className="notification-dismiss"
            aria-label="Dismiss"
            onClick={() => phone.dismissNotification(id)}
          >
            ×
          </button>
          {actions.map((action) => (
            <Button key={action.id} onClick={() => phone.pressNotificationAction(id, action.title)}>
              {action.title}
            </Button>
          ))}
        </article>
      ))}
    </Section>
  );
}
