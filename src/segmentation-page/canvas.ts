export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${width}×${height} canvas`);
  context.imageSmoothingQuality = 'high';
  return context;
}

/** WebKit limits the total canvas memory, and collects unreferenced canvases too late. */
export function releaseCanvases(...contexts: CanvasRenderingContext2D[]): void {
  for (const { canvas } of contexts) Object.assign(canvas, { width: 0, height: 0 });
}

/** Returns the pixels of `image`, stretched to a square. */
export function readSquarePixels(image: HTMLImageElement, edgePixels: number): ImageData {
  const context = createCanvasContext(edgePixels, edgePixels);
  context.drawImage(image, 0, 0, edgePixels, edgePixels);
  const pixels = context.getImageData(0, 0, edgePixels, edgePixels);
  releaseCanvases(context);
  return pixels;
}
