export const useRainAlerts = (): void => {};
