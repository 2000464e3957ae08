import type { Attachment } from '../api/schema';

export interface Size {
  width: number;
  height: number;
}

/** The widest image that fits a reply on a 320 pt screen. */
export const GENERATED_IMAGE_SIDE = 288;

const SINGLE_PHOTO_SIDE = 220;
const GRID_PHOTO_SIDE = 104;

/** A longer image is cropped to this ratio, so that a panorama or a screenshot stays recognisable. */
const MAX_ASPECT_RATIO = 2;

/** Returns the size of `image` in a message that has `imageCount` images. */
export function getImageFrame(image: Attachment, imageCount: number): Size {
  if (imageCount > 1) {
    return { width: GRID_PHOTO_SIDE, height: GRID_PHOTO_SIDE };
  }
  const side = image.kind === 'generated_image' ? GENERATED_IMAGE_SIDE : SINGLE_PHOTO_SIDE;
  const { width, height } = fitImage(image, { width: side, height: side });
  const minSide = side / MAX_ASPECT_RATIO;
  return { width: Math.max(width, minSide), height: Math.max(height, minSide) };
}

/** Returns the largest size with the aspect ratio of `image` that fits in `bounds`. */
export function fitImage(image: Attachment, bounds: Size): Size {
  const aspectRatio = (image.width ?? 1) / (image.height ?? 1);
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
