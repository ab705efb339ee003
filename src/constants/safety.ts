export const POLICE_PHONE_NUMBER = "112";
