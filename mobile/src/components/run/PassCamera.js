import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import CameraButton from '../camera/CameraButton';
import CameraFrame from '../camera/CameraFrame';
import CaptureControls from '../camera/CaptureControls';
import DarkNotice from '../camera/DarkNotice';
import Shutter from '../camera/Shutter';
import Viewfinder from '../camera/Viewfinder';
import AppText from '../common/AppText';
import ProgressBar from '../common/ProgressBar';
import ReferenceInset from './ReferenceInset';
import StepGuidance from './StepGuidance';

/**
 * The screen of a `usePass`. Besides its title, a step has a `caption`, and may have a `referenceId`,
 * an `instruction` and something `toFix`. `actions` stand beside the shutter.
 */
const PassCamera = ({ pass, progress, actions, deniedHint, onReport, onClose, children }) => {
  const { t } = useTranslation();
  const { camera, step, next, lastShot } = pass;
  return (
    <CameraFrame
      camera={camera}
      onClose={onClose}
      caption={
        <View style={styles.caption}>
          <View style={layout.row}>
            <Text numberOfLines={1} style={[styles.detail, layout.fill]}>
              {step.caption}
            </Text>
            {progress && (
              <Text style={styles.detail}>{`${progress.completed}/${progress.total}`}</Text>
            )}
          </View>
          {progress && <ProgressBar progress={progress} style={styles.progress} />}
        </View>
      }
      heading={
        <AppText variant="title" aria-live="polite" numberOfLines={3} style={styles.title}>
          {step.title}
        </AppText>
      }
      controls={
        <CaptureControls
          shutter={<Shutter camera={camera} onShot={pass.keep} />}
          {...{ lastShot, actions }}
          onRetake={() => pass.retake(lastShot.step)}
        />
      }
    >
      <Viewfinder camera={camera} deniedHint={deniedHint ?? t('run.camera.deniedHint')}>
        <View style={styles.fromBottom}>
          <StepGuidance step={step} />
        </View>
        {onReport && (
          <CameraButton
            icon="alert-circle-outline"
            title={t('run.reportIssue')}
            onPress={onReport}
            style={styles.report}
          />
        )}
        <ReferenceInset {...{ step, next }} />
        {pass.darkStep && (
          <View style={styles.fromBottom}>
            <DarkNotice pass={pass} />
          </View>
        )}
      </Viewfinder>
      {children}
    </CameraFrame>
  );
};

const styles = StyleSheet.create({
  caption: { gap: 6 },
  progress: { height: 4, backgroundColor: colors.body },
  title: { paddingTop: space.xs, paddingHorizontal: space.sm, color: colors.onDark },
  detail: { fontSize: 14, color: colors.chipBorder },
  // Over the live picture, so that the picture keeps its size.
  fromBottom: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  report: { position: 'absolute', top: space.sm, right: space.sm, maxWidth: '48%' },
});

export default PassCamera;
