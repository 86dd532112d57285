import { DAY_MS, MINUTE_MS } from '../../../src/model/dates';
import type { DevPhone } from '../devPhone';
import { usePhoneTime } from '../usePhoneTime';
import { Button, Section } from './controls';
import { runOutsideApp } from './runOutsideApp';

const DURATIONS_BY_LABEL = {
  '+2 min': 2 * MINUTE_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
};

export function ClockSection({ phone }: { phone: DevPhone }) {
  const time = usePhoneTime(phone, { dateStyle: 'medium', timeStyle: 'short' });
  return (
    <Section title="Clock" status={time}>
      {Object.entries(DURATIONS_BY_LABEL).map(([label, durationMs]) => (
        <Button
          key={label}
          onClick={() => runOutsideApp(phone, () => phone.advanceTime(durationMs))}
        >
          {label}
        </Button>
      ))}
      <Button onClick={() => runOutsideApp(phone, () => phone.setTime(Date.now()))}>Now</Button>
    </Section>
  );
}
