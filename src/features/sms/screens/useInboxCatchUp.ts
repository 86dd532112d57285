import { useEffect } from 'react';

import { useAction } from '../../../hooks/useAction';
import type { ScreenContext } from '../../../hooks/useAppContext';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useToday } from '../../../hooks/useToday';
import {
  getCaptureConfig,
  publishCaptureConfig,
  type CaptureConfig,
} from '../capture/captureConfig';
import { drainCaptureQueue } from '../capture/drainCaptureQueue';
import { catchUpInbox } from '../inbox/catchUpInbox';
import { usePermission } from './usePermission';

async function recordMissedAlerts(context: ScreenContext): Promise<void> {
  await drainCaptureQueue(context.session, context.database);
  await catchUpInbox(context);
}

function publishConfig({ session }: ScreenContext, config: CaptureConfig): Promise<void> {
  return publishCaptureConfig(session, config);
}

/** Catches up on each open and when permission returns, and keeps capture's config current. */
export function useInboxCatchUp(): void {
  const { isGranted } = usePermission('sms');
  // Permission can return while a catch-up that lacked it is still running.
  const { run: runCatchUp } = useAction(recordMissedAlerts, { isQueued: true });
  useEffect(() => {
    if (isGranted !== undefined) runCatchUp();
  }, [isGranted, runCatchUp]);
  useOnForeground(runCatchUp);

  const { data: config } = useDatabaseQuery(getCaptureConfig, useToday());
  const { run: runPublish } = useAction(publishConfig);
  useEffect(() => {
    if (config) runPublish(config);
  }, [config, runPublish]);
}
