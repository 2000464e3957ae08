import { timings, useIsTablet } from '@branchlight/design';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import {
  convertToGraphPoint,
  createCameraAnimation,
  framePoint,
  getFitZoom,
  getReadableZoom,
  getVisibleBounds,
  zoomCamera,
  type Camera,
  type Scene,
} from './camera';
import { containsPoint, getCenter, type Point, type Size } from './geometry';
import { findNearestNode, getNodesInBounds, type TreeLayout } from './treeLayout';

export interface CameraController {
  camera: SharedValue<Camera>;
  initialCamera: Camera;
  scene: Scene;
  /** Moves to `target`, in graph coordinates, at a zoom where labels are readable. */
  focusPoint: (target: Point) => void;
  changeZoom: (factor: number) => void;
  fitTree: () => void;
  /** Moves to the nearest node if none is visible, as in an empty corner of the tree's bounds. */
  ensureNodeVisible: () => void;
}

const TABLET_ZOOM = 1.4;
const MIN_READABLE_ZOOM = 0.9;

export function useCamera(layout: TreeLayout, viewport: Size, activeLeaf: Point): CameraController {
  const minDefaultZoom = useIsTablet() ? TABLET_ZOOM : 1;
  // Nodes have a fixed size, so the system's text size scales the whole graph.
  const { fontScale } = useWindowDimensions();
  const defaultZoom = Math.max(fontScale, minDefaultZoom);
  const scene = useMemo(() => ({ viewport, bounds: layout.bounds }), [viewport, layout]);
  const readableZoom = getReadableZoom(defaultZoom, MIN_READABLE_ZOOM * fontScale, scene);
  const getInitialCamera = (): Camera => framePoint(activeLeaf, readableZoom, scene);
  const [initialCamera] = useState(getInitialCamera);
  const camera = useSharedValue(initialCamera);

  const animateCamera = useCallback(
    (target: Camera) => camera.set(withTiming(target, timings.slow)),
    [camera],
  );

  const ensureNodeVisible = useCallback(() => {
    const current = camera.get();
    const bounds = getVisibleBounds(current, scene.viewport);
    if (!getNodesInBounds(layout, bounds).some((node) => containsPoint(bounds, node))) {
      const center = convertToGraphPoint(current, getCenter(scene.viewport));
      animateCamera(framePoint(findNearestNode(layout, center), current.zoom, scene));
    }
  }, [animateCamera, camera, layout, scene]);

  // Rotation and split view change the width, after which the active leaf is framed again.
  const frameActiveLeaf = useEffectEvent(() => camera.set(getInitialCamera()));
  useEffect(() => frameActiveLeaf(), [viewport.width]);

  // Deleting a branch can also empty the viewport.
  useEffect(ensureNodeVisible, [ensureNodeVisible]);

  return {
    camera,
    initialCamera,
    scene,
    ensureNodeVisible,
    focusPoint: (target) => animateCamera(framePoint(target, readableZoom, scene)),
    changeZoom: (factor) => {
      const target = zoomCamera(camera.get(), factor, getCenter(viewport), scene);
      camera.set(createCameraAnimation(target, timings.normal, ensureNodeVisible));
    },
    fitTree: () => animateCamera(framePoint(activeLeaf, getFitZoom(scene), scene)),
  };
}
