export const writeTabs = {};

export const writeScreens = {};
