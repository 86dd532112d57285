export function useInboxCatchUp(): void {}
