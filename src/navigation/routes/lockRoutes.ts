export const lockScreens = {};
