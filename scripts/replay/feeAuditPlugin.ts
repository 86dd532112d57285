import type { ReplayPlugin } from './replayPlugin';

export const feeAuditPlugin: ReplayPlugin = { eventHandlers: {} };
