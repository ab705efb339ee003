export interface SystemApps {
  openSettings: () => Promise<void>;
  /** Opens the device-wide location switch. iOS has no link to it and opens the app's settings. */
  openLocationSettings: () => Promise<void>;
  openDialer: (phoneNumber: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
