// These run in the page.

/** Makes the camera film a canvas, on which a test can hold up a picture. */
export function filmCanvas() {
  if (!navigator.mediaDevices) return;
  MediaDevices.prototype.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 360 });
    const pen = canvas.getContext('2d');
    setInterval(() => {
      pen.fillRect(0, 0, 480, 360);
      if (window.heldUp?.complete) pen.drawImage(window.heldUp, 90, 30, 300, 300);
    }, 100);
    return canvas.captureStream(10);
  };
}

/** Takes a data URL, or nothing to take the picture away. */
export function holdUp(src) {
  window.heldUp = src && Object.assign(new Image(), { src });
}
