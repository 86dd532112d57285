import type { ReplayPlugin } from './replayPlugin';

export const billsPlugin: ReplayPlugin = { eventHandlers: {} };
