import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { MAX_AVATAR_URL_LENGTH } from '../../domain/api';

// From the sharpest to the smallest. The last one fits even for an image of pure noise.
const ENCODINGS = [
  { size: 160, quality: 0.7 },
  { size: 128, quality: 0.6 },
  { size: 96, quality: 0.5 },
  { size: 64, quality: 0.4 },
];

async function encodePhoto(
  { uri, width, height }: ImagePickerAsset,
  size: number,
  quality: number,
): Promise<string> {
  // A browser's picker has no cropping step.
  const side = Math.min(width, height);
  const originX = Math.floor((width - side) / 2);
  const originY = Math.floor((height - side) / 2);
  const image = await ImageManipulator.manipulate(uri)
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: size, height: size })
    .renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: quality,
    base64: true,
  });
  return `data:image/jpeg;base64,${base64}`;
}

/**
 * Lets the user choose a photo, and returns it as a square data URI that fits in `avatarUrl`.
 * Resolves to null when the user cancels, and rejects when the image cannot be decoded.
 */
export async function pickProfilePhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return null;
  for (const { size, quality } of ENCODINGS) {
    const avatarUrl = await encodePhoto(asset, size, quality);
    if (avatarUrl.length <= MAX_AVATAR_URL_LENGTH) return avatarUrl;
  }
  throw new RangeError(`avatarUrl exceeds ${MAX_AVATAR_URL_LENGTH} characters at every size`);
}
