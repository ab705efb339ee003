import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useDeviceServices } from "../../services/DeviceServices";
import type { PermissionStatus } from "../../services/permission";

const PERMISSION_SCOPE = "permission";

type ServiceName = "notifications" | "qrScanner";

/** Returns a function that shows the system prompt and updates every `useDevicePermission`. */
export function useRequestDevicePermission(serviceName: ServiceName) {
  const service = useDeviceServices()[serviceName];
  const queryClient = useQueryClient();
  return useCallback(async (): Promise<PermissionStatus> => {
    const newStatus = await service.requestPermission();
    queryClient.setQueryData([PERMISSION_SCOPE, serviceName], newStatus);
    return newStatus;
  }, [service, serviceName, queryClient]);
}

/** `status` is undefined until the first read, and is read again whenever the app resumes. */
export function useDevicePermission(serviceName: ServiceName) {
  const service = useDeviceServices()[serviceName];
  const requestPermission = useRequestDevicePermission(serviceName);
  const { data: status } = useQuery({
    queryKey: [PERMISSION_SCOPE, serviceName],
    queryFn: () => service.getPermission(),
    staleTime: 0,
    networkMode: "always",
  });
  return { status, requestPermission };
}
