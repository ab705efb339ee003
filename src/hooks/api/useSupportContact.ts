import { useQuery } from "@tanstack/react-query";
import { getSupportContact } from "../../api/account";
import { createDirectoryKey } from "../../cache/queryKeys";

export function useSupportContact() {
  return useQuery({
    queryKey: createDirectoryKey("supportContact"),
    queryFn: ({ signal }) => getSupportContact({ signal }),
    meta: { isCachedOffline: true },
  });
}
