export const collectionScreens = {};
