// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const endpoints = {
  getHealth: {"method":"get","path":"/health"},
  getReadiness: {"method":"get","path":"/ready"},
} as const;
