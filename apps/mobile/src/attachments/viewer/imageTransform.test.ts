import { constrainTransform, scaleTransform } from './imageTransform';

const LAYOUT = { viewport: { width: 400, height: 800 }, image: { width: 400, height: 300 } };

test('keeps the point under the fingers fixed while zooming in', () => {
  const transform = scaleTransform({ x: 0, y: 0, scale: 1 }, 2, { x: 300, y: 400 }, LAYOUT);

  expect(transform).toEqual({ x: -100, y: 0, scale: 2 });
});

test('centres the image when zooming out past its fitted size', () => {
  const transform = scaleTransform({ x: 150, y: 40, scale: 3 }, 0.2, { x: 400, y: 800 }, LAYOUT);

  expect(transform).toEqual({ x: 0, y: 0, scale: 1 });
});

test('stops a pan at the edge of the image', () => {
  expect(constrainTransform({ x: 900, y: 900, scale: 2 }, LAYOUT)).toEqual({
    x: 200,
    y: 0,
    scale: 2,
  });
});
