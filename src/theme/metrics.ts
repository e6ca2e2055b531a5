export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 6, md: 8, lg: 12, round: 999 } as const;

export const TAP_TARGET = 44;
