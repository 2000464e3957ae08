import { buildImageAttachment } from '../../test/attachmentFixtures';
import { getImageFrame } from './imageFrame';

test.each([
  ['keeps the aspect ratio of a single image', { width: 800, height: 600 }, 1, 4 / 3],
  ['crops a panorama to the maximum aspect ratio', { width: 9000, height: 600 }, 1, 2],
  ['crops images in a grid to squares', { width: 800, height: 600 }, 2, 1],
])('%s', (_name, size, imageCount, expectedRatio) => {
  const { width, height } = getImageFrame(buildImageAttachment(size), imageCount);

  expect(width / height).toBeCloseTo(expectedRatio);
});
