/** How long an active ad goes without an edit or a confirmation before its seller is reminded. */
export const DAYS_UNTIL_REMINDER = 30;

/** How long a reminder goes unanswered before the ad is paused. */
export const DAYS_UNTIL_PAUSE = 14;
