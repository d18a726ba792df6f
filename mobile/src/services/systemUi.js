/**
 * Tracks the system prompts and sheets that the app opens itself. Android reports them as a move
 * to the background, which the app lock has to tell from leaving the app.
 */
let openCount = 0;
let expectedUntil = 0;

export default {
  /** Resolves to the result of `open()`. `launchTimeoutMs` is for a call that resolves early. */
  async track(open, { launchTimeoutMs = 0 } = {}) {
    openCount += 1;
    try {
      return await open();
    } finally {
      openCount -= 1;
      expectedUntil = performance.now() + launchTimeoutMs;
    }
  },

  isOpen: () => openCount > 0 || performance.now() < expectedUntil,
};
