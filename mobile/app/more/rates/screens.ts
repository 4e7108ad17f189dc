export const rateScreens = {};
