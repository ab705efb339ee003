import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";
import { getStoreLinks } from "../../api/account";
import { createDirectoryKey } from "../../cache/queryKeys";

/** The app's listing in this phone's store. Its data is null if the operator has set none. */
export function useStoreUrl() {
  return useQuery({
    queryKey: createDirectoryKey("storeLinks"),
    queryFn: ({ signal }) => getStoreLinks({ signal }),
    select: (links) => (Platform.OS === "ios" ? links.appStoreUrl : links.playStoreUrl),
  });
}
