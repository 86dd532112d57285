import type { Session } from '../db/session';
import { SessionGate } from '../features/lock/screens/SessionGate';

export function App({ session }: { session: Session }) {
  return <SessionGate session={session}>{() => null}</SessionGate>;
}
