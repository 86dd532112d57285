import type { ReplayPlugin } from './replayPlugin';

export const cardsPlugin: ReplayPlugin = { eventHandlers: {} };
