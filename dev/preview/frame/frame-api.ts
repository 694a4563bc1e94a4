import type { FakePhone, FakePhoneOptions } from '../../fakes/fake-phone';

/** The path at which the preview serves one phone that fills the viewport. */
export const FRAME_PATH = '/frame';

/** A frame posts this message to its parent window once `installApp` is defined. */
export const FRAME_READY_MESSAGE = 'frame-ready';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

export interface FrameOptions extends FakePhoneOptions {
  /** Defaults to the insets of a current phone of `platform`. */
  insets?: SafeAreaInsets;
}

declare global {
  /** What a frame offers to its parent page and to Playwright's `page.evaluate`. */
  interface Window {
    /** Replaces `phone` with a new one, on which the app is not running yet. */
    installApp: (options: FrameOptions) => Promise<void>;
    /** Starts the app on `phone`, or restarts it. */
    launchApp: () => void;
    setInsets: (insets: SafeAreaInsets) => void;
    /** Changes the layout only. A browser does not scale the text by it. */
    setFontScale: (fontScale: number) => void;
    phone: FakePhone;
  }
}
