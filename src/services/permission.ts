export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface DevicePermission {
  /** Never shows a system prompt. */
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt if the operating system still allows one. */
  requestPermission: () => Promise<PermissionStatus>;
}
