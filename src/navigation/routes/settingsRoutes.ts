export const settingsTabs = {};

export const settingsScreens = {};

export const documentScreens = {};
