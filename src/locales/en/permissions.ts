import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const permissions: Translation<typeof ko.permissions> = {
  location: {
    permissionDenied: {
      title: "Location access is off",
      message: "Allow Hakwongil to use your location in Settings.",
    },
    approximatePermission: {
      title: "Precise location is off",
      message: "Turn on Precise Location for Hakwongil in Settings.",
    },
    servicesOff: {
      title: "Your phone's location is off",
      message: "Turn on Location Services in Settings.",
    },
    timeout: {
      title: "We couldn't find your location",
      message: "Try again near a window or the entrance.",
    },
    poorAccuracy: {
      title: "Your location isn't accurate enough",
      message: "Turn on Wi-Fi or move near a window, then try again.",
    },
    mocked: {
      title: "This isn't your real location",
      message: "Turn off the app that changes your location, then try again.",
    },
  },
  cameraDenied: {
    title: "Camera access is off",
    message: "Allow the camera in Settings to scan the QR code.",
  },
};
