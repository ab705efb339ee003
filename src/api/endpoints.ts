// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const endpoints = {
  searchAcademies: {"method":"get","path":"/academies"},
  getAcademy: {"method":"get","path":"/academies/{academyId}"},
  listMarkers: {"method":"get","path":"/academies/markers"},
  getHealth: {"method":"get","path":"/health"},
  getReadiness: {"method":"get","path":"/ready"},
  listRegions: {"method":"get","path":"/regions"},
} as const;
