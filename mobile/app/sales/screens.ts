export const salesScreens = {};
