export const supplierScreens = {};
