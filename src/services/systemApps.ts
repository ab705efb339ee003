export interface SystemApps {
  openSettings: () => Promise<void>;
  openDialer: (phoneNumber: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
