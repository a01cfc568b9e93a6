export const nightCheckScreens = {};
