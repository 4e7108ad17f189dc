export const financeScreens = {};
