export const mockOralScreens = {};
