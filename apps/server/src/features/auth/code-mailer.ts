export interface CodeMessage {
  recipientAddress: string;
  verificationCode: string;
}

/** Delivers sign-in codes. */
export interface CodeMailer {
  /** Rejects if the message was not accepted. The error holds neither the address nor the code. */
  sendCode: (message: CodeMessage) => Promise<void>;
}
