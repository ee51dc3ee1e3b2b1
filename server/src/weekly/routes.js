export const weeklyRoutes = [];
