import {
  convertToGraphPoint,
  framePoint,
  getFitZoom,
  getReadableZoom,
  getVisibleBounds,
  panCamera,
  zoomCamera,
} from './camera';
import { COLUMN_WIDTH, containsPoint, hasOverlap, intersectBounds } from './geometry';
import { getRenderWindow } from './renderWindow';

const viewport = { width: 390, height: 700 };
const bounds = { left: -2000, top: 0, right: 2000, bottom: 188_000 };
const scene = { viewport, bounds };
const camera = framePoint({ x: 0, y: 90_000 }, 1, scene);

test('zooming keeps the point under the fingers in place', () => {
  const focalPoint = { x: 80, y: 500 };

  const zoomedCamera = zoomCamera(camera, 2, focalPoint, scene);

  expect(convertToGraphPoint(zoomedCamera, focalPoint)).toEqual(
    convertToGraphPoint(camera, focalPoint),
  );
});

test('zooming out stops once the whole tree fits', () => {
  expect(zoomCamera(camera, 1e-9, { x: 0, y: 0 }, scene).zoom).toBe(getFitZoom(scene));
});

test.each([1e9, -1e9])('panning by %d leaves the tree in view', (distance) => {
  const pannedCamera = panCamera(camera, { x: distance, y: distance }, scene);

  expect(hasOverlap(getVisibleBounds(pannedCamera, viewport), bounds)).toBe(true);
});

test('a framed corner of the tree is visible', () => {
  const corner = { x: 1950, y: 187_970 };

  const visibleBounds = getVisibleBounds(framePoint(corner, 1, scene), viewport);

  expect(containsPoint(visibleBounds, corner)).toBe(true);
});

test('the fit zoom shows the whole tree', () => {
  const fittedCamera = framePoint({ x: 0, y: 0 }, getFitZoom(scene), scene);

  expect(intersectBounds(getVisibleBounds(fittedCamera, viewport), bounds)).toEqual(bounds);
});

test('the columns of a fitted deep tree stay apart', () => {
  const { horizontalZoom } = framePoint({ x: 0, y: 0 }, getFitZoom(scene), scene);

  expect(COLUMN_WIDTH * horizontalZoom).toBeGreaterThan(10);
});

test.each([
  [114, 1],
  [400, 0.915],
  [492, 1],
])('a deep tree that is %d points wide opens at zoom %d', (treeWidth, expectedZoom) => {
  const treeBounds = { ...bounds, left: 0, right: treeWidth };

  expect(getReadableZoom(1, 0.9, { viewport, bounds: treeBounds })).toBe(expectedZoom);
});

test('a small tree opens enlarged', () => {
  const treeBounds = { left: 0, top: 0, right: 240, bottom: 344 };

  expect(getReadableZoom(1, 0.9, { viewport, bounds: treeBounds })).toBe(1.4);
});

test.each([0.004, 0.1, 0.6, 1, 2])('at zoom %d the drawn surface is near viewport size', (zoom) => {
  const { left, top, right, bottom, scale, stretch } = getRenderWindow(
    zoomCamera(camera, zoom, { x: 0, y: 0 }, scene),
    scene,
  );

  expect((right - left) * scale * stretch).toBeLessThan(3 * viewport.width);
  expect((bottom - top) * scale).toBeLessThan(2 * viewport.height);
});

test('a short pan does not change the render window', () => {
  const pannedCamera = panCamera(camera, { x: 10, y: 10 }, scene);

  expect(getRenderWindow(pannedCamera, scene)).toEqual(getRenderWindow(camera, scene));
});
