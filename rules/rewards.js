export const LUMEN_REWARDS = {
  daily_first_answer: 10,
  profile_complete: 20,
  weekly_streak: 30,
};

export const WEEKLY_STREAK_DAY_COUNT = 5;
