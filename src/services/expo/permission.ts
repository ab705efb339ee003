import type { PermissionStatus } from "../permission";

export function getPermissionStatus(response: {
  granted: boolean;
  status: string;
}): PermissionStatus {
  if (response.granted) return "granted";
  return response.status === "undetermined" ? "undetermined" : "denied";
}
