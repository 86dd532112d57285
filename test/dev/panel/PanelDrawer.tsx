import { useState } from 'react';

import type { DevPhone } from '../devPhone';
import { Button } from './controls';
import { Panel } from './Panel';

/** On a narrow viewport the app fills the page, and a handle on the left edge opens the panel. */
export function PanelDrawer({ phone }: { phone: DevPhone }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <button className="drawer-handle" title="Phone controls" onClick={() => setIsOpen(true)} />
    );
  }
  return (
    <div className="drawer">
      <Button onClick={() => setIsOpen(false)}>Back to the app</Button>
      <Panel phone={phone} />
    </div>
  );
}
