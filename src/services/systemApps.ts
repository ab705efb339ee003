export interface SystemApps {
  openSettings: () => Promise<void>;
  /** Opens the device-wide location switch. iOS has no link to it and opens the app's settings. */
  openLocationSettings: () => Promise<void>;
  openDialer: (phoneNumber: string) => Promise<void>;
  /** Opens the messages app with a draft. The user sends it. */
  openTextMessage: (phoneNumber: string, body?: string) => Promise<void>;
  /** Opens a store listing or a mailto: address in the app that handles it. */
  openUrl: (url: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
