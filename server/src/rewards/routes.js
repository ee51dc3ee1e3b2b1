export const rewardRoutes = [];
