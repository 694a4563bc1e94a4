/** Screens that the operating system draws. */
export interface SystemUi {
  shareText: (text: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
  hideSplashScreen: () => void;
}
