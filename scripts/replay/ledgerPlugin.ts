import type { ReplayPlugin } from './replayPlugin';

export const ledgerPlugin: ReplayPlugin = { eventHandlers: {} };
