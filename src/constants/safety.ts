export const POLICE_PHONE_NUMBER = "112";

/** The time in which a student can cancel the alarm before it alerts the guardians. */
export const ALERT_DELAY_SECONDS = 5;
