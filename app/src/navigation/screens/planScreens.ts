export const planScreens = {};
