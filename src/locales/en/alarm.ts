import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const alarm: Translation<typeof ko.alarm> = {
  title: "Alarm",
  heading: "Help!",
  volumeHint: "Too quiet? Press the volume up button.",
  interrupted: "A call or another app paused the siren. It sounds again afterwards.",
  paused: "The siren is paused so you can talk.",
  resume: "Sound again",
  callGuardian: "Call {{name}}",
  holdToStop: "Press and hold to stop",
  cancelled: "Alarm stopped. Your guardians weren't alerted.",
  status: {
    countdown: "Alerting guardians in {{seconds}}\u00a0s",
    sending: "Alerting your guardians",
    retrying: "Guardians not alerted yet.\nStill trying. Call them.",
    accepted: "Not on their phones yet.\nStill trying. Call them.",
    sent: "Sent to your guardians.\nNot opened yet.",
    opened: "{{name}} opened your alert",
    unpaired: "You have no linked guardian to alert.",
    refused: "Your guardians weren't alerted.\nCall them.",
  },
  position: {
    live: "Sharing your location",
    waiting: "Finding your location",
    stale: "Your location isn't getting through",
    paused: "Location is off on this phone",
    notShared: "Your location isn't shared",
  },
  safe: "I'm safe",
  safeDialog: {
    title: "Are you safe now?",
    message: "We're telling your guardians that the alarm stopped. Tell them you're safe too?",
    pending:
      "Your guardians haven't been alerted yet. We'll keep trying. Tell them you're safe too?",
    later: "Not now",
  },
  afterStop: {
    alertPending: {
      title: "Guardians not alerted yet",
      message: "We'll keep trying until it gets through.",
    },
    stopPending: {
      title: "Sending that the alarm stopped",
      message: "We'll keep trying until it gets through.",
    },
    refused: { title: "We couldn't tell your guardians", message: "Call them." },
    stopped: { title: "Alarm stopped", message: "If you're safe, let your guardians know." },
    safe: { title: "You sent “I'm safe”", message: "A call will reassure your guardians too." },
  },
  childPhone: {
    label: "Child's phone (optional)",
    add: "Add your child's number",
    hint: "Lets you call at once if they sound the alarm.",
  },
  guardian: {
    title: "Your child's alarm",
    active: "{{name}} sounded the alarm",
    stopped: "{{name}}'s alarm stopped",
    safe: "{{name}} says they're safe",
    checkNow: "{{time}} · Check now",
    open: "Open",
    sounding: "Still sounding",
    noStopReported: "No word that it stopped",
    stoppedAt: "Stopped at {{time}}",
    callChild: "Call {{name}}",
    enlargeMap: "Enlarge the map",
    refreshFailed: { title: "Can't get updates", message: "We'll keep trying. Call first." },
    position: {
      loading: { title: "Checking for a location", message: "One moment" },
      failed: { title: "Couldn't load the location", message: "It loads when you're connected" },
      waiting: { title: "Waiting for a location", message: "The map appears here when it arrives" },
      noAccess: { title: "No location available", message: "Location is off on their phone" },
      notSharing: {
        title: "Not sharing a location",
        message: "The map appears here if they turn sharing on",
      },
      ended: { title: "Sharing has ended", message: "The location is erased when sharing ends" },
      unpaired: { title: "No location available", message: "Their phone is no longer paired" },
    },
    lastRecord: {
      title: "Last record",
      in: "Arrived at {{academy}} at {{time}}",
      out: "Left {{academy}} at {{time}}",
      none: "No arrival or departure today",
    },
    nextClass: {
      title: "Next class",
      at: "{{academy}} at {{time}}",
      none: "No more classes today at linked academies",
    },
  },
};
