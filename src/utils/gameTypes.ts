export const GAME_TYPES = ['pool', 'pyramid', 'snooker'] as const;

export type GameType = (typeof GAME_TYPES)[number];
