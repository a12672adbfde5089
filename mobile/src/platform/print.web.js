/** Prints from a frame, because in a browser expo-print prints the app's own screen. */
export async function printHtml(html) {
  // Some browsers go on reading the frame after print() returns, so it stays until the next time.
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
