/** Takes every caught error that no screen shows. A lack of signal is normal, so it is not reported. */
export function reportError(error) {
  if (error?.code !== 'offline') console.info('Handled error:', error);
}
