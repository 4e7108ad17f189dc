export const dashboardScreens = {};
