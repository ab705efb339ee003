import * as Location from "expo-location";
import { POSITION_TIMEOUT_MS, type Position } from "../location";

const LAST_KNOWN_POSITION_LIMITS = { maxAge: 30_000, requiredAccuracy: 100 };

export function convertLocation({ coords, mocked }: Location.LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
  };
}

/** getCurrentPositionAsync has no timeout option, and rejects when no provider has a fix. */
async function readFreshLocation(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const request = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  const location = await Promise.race([request.catch(() => null), timeout]);
  clearTimeout(timer);
  return location;
}

/** Returns null when the device has neither a current nor a recent position. */
export async function readPosition(): Promise<Position | null> {
  const location =
    (await readFreshLocation()) ??
    (await Location.getLastKnownPositionAsync(LAST_KNOWN_POSITION_LIMITS).catch(() => null));
  return location && convertLocation(location);
}
