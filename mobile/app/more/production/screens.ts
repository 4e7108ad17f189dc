export const productionScreens = {};
