export const themeScreens = {};
