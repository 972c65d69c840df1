import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Converts any image (HEIC, PNG) to a JPEG of at most `maxSidePx` a side, and returns its URI. */
export async function convertToJpeg({ uri }, maxSidePx) {
  // The decoded image is upright. The picker's width and height may be those before rotation.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = original;
  const context = ImageManipulator.manipulate(original);
  if (Math.max(width, height) > maxSidePx) {
    context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
  }
  const resized = await context.renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded images hold tens of megabytes of native memory until they are released.
  [original, context, resized].forEach((sharedObject) => sharedObject.release());
  return jpeg.uri;
}
