export const helplineScreens = {};
