import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that drives the preview: the one in `CHROMIUM_PATH`, or else the first on PATH. */
export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  for (const command of CHROMIUM_COMMANDS) {
    const path = which.sync(command, { nothrow: true });
    if (path) return path;
  }
  throw new Error(
    `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. ` +
      'Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  );
}
