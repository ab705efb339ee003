import { Banner } from "../ui/Banner";
import { TextButton } from "../ui/TextButton";
import { useLocationFaultContent, type LocationFaultProps } from "./useLocationFaultContent";

/** For a screen that stays usable without a position. */
export function LocationFaultBanner(props: LocationFaultProps) {
  const { title, message, action } = useLocationFaultContent(props);
  return (
    <Banner
      icon="location-outline"
      message={title}
      caption={message}
      action={<TextButton color="warningText" {...action} />}
    />
  );
}
