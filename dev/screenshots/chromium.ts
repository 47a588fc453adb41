import which from 'which';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

export const getChromiumLaunchOptions = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${executableNames.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return {executablePath, args: ['--disable-quic']};
};
