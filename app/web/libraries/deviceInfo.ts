export const getVersion = (): string => import.meta.env.VERSION;
