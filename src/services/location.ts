export const POSITION_TIMEOUT_MS = 15_000;
export const POSITION_UPDATE_INTERVAL_MS = 60_000;

export interface Position {
  lat: number;
  lng: number;
  /** The radius of uncertainty, or null when the device reports none. */
  accuracyM: number | null;
  /** Only Android reports a mock location provider. */
  isMocked: boolean;
}

export type LocationAccessFault = "permissionDenied" | "approximatePermission" | "servicesOff";
export type LocationAccess = "granted" | LocationAccessFault;

/** `poorAccuracy` and `mocked` come from the rule that consumes a position, not from the service. */
export type LocationFault = LocationAccessFault | "timeout" | "poorAccuracy" | "mocked";

type PositionResult =
  { status: "located"; position: Position } | { status: LocationAccessFault | "timeout" };

export interface PositionOptions {
  /** Accepts the approximate permission, whose error can be several kilometers. */
  allowsApproximate?: boolean;
}

/** `foreground` updates pause while the app is not visible. */
export type PositionUpdateMode = "background" | "foreground";

/** The background task stays alive until a returned promise settles. */
export type PositionListener = (position: Position) => unknown;

/** The text of Android's foreground service notification. */
export interface UpdateNotice {
  title: string;
  body: string;
}

export interface DeviceLocation {
  /** Never shows a system prompt; a permission that was not requested yet is `permissionDenied`. */
  getAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Requests access, then reads one high-accuracy position within POSITION_TIMEOUT_MS. */
  getCurrentPosition: (options?: PositionOptions) => Promise<PositionResult>;
  /**
   * Reports a position at once and then every POSITION_UPDATE_INTERVAL_MS. Requires granted access.
   * Background updates survive a restart of the app, until `stopUpdates`.
   */
  startUpdates: (notice: UpdateNotice) => Promise<PositionUpdateMode>;
  stopUpdates: () => Promise<void>;
  /** Subscribe at startup, outside React: a background launch mounts no component. */
  subscribeToUpdates: (listener: PositionListener) => () => void;
}

/** Returns the fault that prevents reading a position with `options`, or null. */
export function findAccessFault(
  access: LocationAccess,
  options: PositionOptions = {},
): LocationAccessFault | null {
  if (access === "granted") return null;
  return access === "approximatePermission" && options.allowsApproximate ? null : access;
}
