import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Attachment } from '../../api/schema';
import { fitImage, type Size } from '../imageFrame';
import type { ImageTransform } from './imageTransform';
import { useZoomGesture } from './useZoomGesture';

interface ImageViewerProps {
  attachment: Attachment;
  uri: string;
}

export function ImageViewer({ attachment, uri }: ImageViewerProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const imageSize = fitImage(attachment, viewport);
  const transform = useSharedValue<ImageTransform>({ x: 0, y: 0, scale: 1 });
  const gesture = useZoomGesture(transform, { viewport, image: imageSize });
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
        <Animated.View style={transformStyle}>
          {/* Android would otherwise decode at the fitted size, which blurs when zoomed. */}
          <Image
            source={{ uri }}
            resizeMethod="none"
            accessibilityLabel={attachment.fileName}
            accessible
            role="img"
            style={imageSize}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
