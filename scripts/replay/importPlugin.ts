import type { ReplayPlugin } from './replayPlugin';

export const importPlugin: ReplayPlugin = { eventHandlers: {} };
