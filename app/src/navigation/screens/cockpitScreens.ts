export const cockpitScreens = {};
