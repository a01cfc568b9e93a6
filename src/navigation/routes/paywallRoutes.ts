export const paywallScreens = {};
