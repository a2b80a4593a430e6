import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, space } from '../../theme';
import IconButton from '../common/IconButton';

/** A dark screen around a viewfinder. Held sideways, the heading and controls go beside it. */
const CameraFrame = ({ camera, onClose, caption, heading, controls, children }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sideways = width > height;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const top = (
    <View style={[styles.top, layout.shrink]}>
      <View style={layout.row}>
        <IconButton
          icon="close"
          size={28}
          color={colors.onDark}
          label={t('run.camera.close')}
          onPress={onClose}
        />
        <View style={layout.fill}>{caption}</View>
        <IconButton
          icon={camera.torch ? 'flash' : 'flash-off-outline'}
          color={colors.onDark}
          label={t('run.camera.torch')}
          role="switch"
          aria-checked={camera.torch}
          onPress={camera.toggleTorch}
        />
      </View>
      {heading}
    </View>
  );
  // The viewfinder keeps its place in the tree, so that turning the phone does not restart it.
  return (
    <View style={[styles.screen, safeArea, sideways && styles.sideways]}>
      <StatusBar barStyle="light-content" />
      {!sideways && top}
      {children}
      <View style={sideways && styles.panel}>
        {sideways && top}
        <View style={styles.controls}>{controls}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  sideways: { flexDirection: 'row' },
  panel: { width: 320, justifyContent: 'space-between' },
  top: { paddingHorizontal: space.sm, paddingTop: space.xs, paddingBottom: space.md },
  controls: { gap: space.sm, padding: space.page },
});

export default CameraFrame;
