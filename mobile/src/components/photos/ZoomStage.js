import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import IconButton from '../common/IconButton';

const MAX_SCALE = 6;
const BUTTON_STEP = 2;
const WHEEL_PIXELS_TO_DOUBLE = 300;

/** Pinch, pan, double tap, wheel and buttons. `sources` are drawn in order, each over the last. */
const ZoomStage = ({
  gestures: { fitContainer, ResumableZoom },
  sources,
  shape,
  label,
  onLoad,
}) => {
  const { t } = useTranslation();
  const zoom = useRef(null);
  const [stage, setStage] = useState({ width: 1, height: 1 });

  const zoomBy = (factor) => zoom.current.zoom(zoom.current.getState().scale * factor);

  // Only a browser sends this. The point under the cursor stays where it is.
  const zoomAtCursor = ({ currentTarget, clientX, clientY, deltaY }) => {
    const { left, top } = currentTarget.getBoundingClientRect();
    const x = clientX - left - stage.width / 2;
    const y = clientY - top - stage.height / 2;
    const from = zoom.current.getState();
    const scale = Math.min(from.scale * 2 ** (-deltaY / WHEEL_PIXELS_TO_DOUBLE), MAX_SCALE);
    const translateX = x - ((x - from.translateX) * scale) / from.scale;
    const translateY = y - ((y - from.translateY) * scale) / from.scale;
    zoom.current.setTransformState({ scale, translateX, translateY }, false);
  };

  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      onWheel={zoomAtCursor}
    >
      <ResumableZoom ref={zoom} maxScale={MAX_SCALE} extendGestures>
        <View accessible role="img" aria-label={label} style={fitContainer(shape, stage)}>
          {/* A browser would drag the image itself in place of panning. */}
          <View aria-hidden style={styles.layers}>
            {Object.entries(sources).map(
              ([key, source]) =>
                source && (
                  <Image
                    key={key}
                    source={source}
                    accessibilityLabel=""
                    contentFit="contain"
                    allowDownscaling={false}
                    cachePolicy="none"
                    onLoad={(event) => onLoad(source.uri, event.source.width)}
                    style={StyleSheet.absoluteFill}
                  />
                ),
            )}
          </View>
        </View>
      </ResumableZoom>
      <View style={[layout.row, styles.buttons]}>
        <IconButton
          icon="remove"
          label={t('review.viewer.zoomOut')}
          color={colors.onDark}
          onPress={() => zoomBy(1 / BUTTON_STEP)}
        />
        <IconButton
          icon="add"
          label={t('review.viewer.zoomIn')}
          color={colors.onDark}
          onPress={() => zoomBy(BUTTON_STEP)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  layers: { flex: 1, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: space.page,
    bottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});

export default ZoomStage;
