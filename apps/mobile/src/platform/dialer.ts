export interface Dialer {
  /** Returns false if the dialer did not open: it is missing, or the user cancelled the prompt. */
  dialNumber: (phoneNumber: string) => Promise<boolean>;
}
