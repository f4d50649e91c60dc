// An offset is the distance of the image's center from the frame's center, in points.

export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size with the image's aspect ratio that fits into the frame. */
export function fitSize(image: Size, frame: Size): Size {
  const ratio = Math.min(frame.width / image.width, frame.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Returns how far the scaled image can move before its edge enters the frame. */
export function getMaxOffset(fittedSize: Size, frame: Size, scale: number): { x: number; y: number } {
  'worklet';
  return {
    x: Math.max(0, (fittedSize.width * scale - frame.width) / 2),
    y: Math.max(0, (fittedSize.height * scale - frame.height) / 2),
  };
}

export function clampOffset(offset: number, maxOffset: number): number {
  'worklet';
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Returns the offset that keeps the image point under focalOffset still while the scale changes. */
export function getZoomedOffset(offset: number, focalOffset: number, scaleChange: number): number {
  'worklet';
  return focalOffset + (offset - focalOffset) * scaleChange;
}
