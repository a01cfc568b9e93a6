export const urgeScreens = {};
