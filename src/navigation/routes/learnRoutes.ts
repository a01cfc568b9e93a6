export const learnTabs = {};

export const learnScreens = {};
