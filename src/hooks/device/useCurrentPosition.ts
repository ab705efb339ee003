import { useCallback, useState } from "react";
import { useDeviceServices } from "../../services/DeviceServices";
import {
  findAccessFault,
  type LocationFault,
  type Position,
  type PositionOptions,
} from "../../services/location";
import { useAppResume } from "./useAppResume";

/** Reads the position on demand and keeps the last fault, for LocationFaultBanner or LocationFaultState. */
export function useCurrentPosition({ allowsApproximate }: PositionOptions = {}) {
  const { location } = useDeviceServices();
  const [fault, setFault] = useState<LocationFault | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  useAppResume(async () => {
    if (fault) setFault(findAccessFault(await location.getAccess(), { allowsApproximate }));
  });

  /** Resolves to null after setting `fault`. */
  const requestPosition = useCallback(async (): Promise<Position | null> => {
    setFault(null);
    setIsLocating(true);
    const result = await location
      .getCurrentPosition({ allowsApproximate })
      .finally(() => setIsLocating(false));
    if (result.status === "located") return result.position;
    setFault(result.status);
    return null;
  }, [location, allowsApproximate]);

  return { requestPosition, isLocating, fault, setFault };
}
