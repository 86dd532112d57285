import type { ReplayPlugin } from './replayPlugin';

export const rewardsPlugin: ReplayPlugin = { eventHandlers: {} };
