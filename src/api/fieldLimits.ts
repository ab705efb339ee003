// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const fieldLimits = {
  registerPushToken: {"token":1024},
} as const;
