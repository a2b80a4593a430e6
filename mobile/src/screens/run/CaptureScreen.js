import { progressOf } from '@rental-checklist/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import CameraFrame from '../../components/camera/CameraFrame';
import CaptureControls from '../../components/camera/CaptureControls';
import Shutter from '../../components/camera/Shutter';
import { useCamera } from '../../components/camera/useCamera';
import Viewfinder from '../../components/camera/Viewfinder';
import AppText from '../../components/common/AppText';
import { showError } from '../../components/common/errorText';
import ProgressBar from '../../components/common/ProgressBar';
import ItemGuidance from '../../components/run/ItemGuidance';
import NotApplicableSheet from '../../components/run/NotApplicableSheet';
import ReferenceInset from '../../components/run/ReferenceInset';
import { saveShot } from '../../components/run/runActions';
import { canWorkOn, nextToShoot } from '../../components/run/runState';
import { runItemsQuery } from '../../queries/run';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { colors, layout, space } from '../../theme';

// A reloaded page names the item at which the camera was opened, which may be long done.
const startingItem = (items, asked, single) =>
  single || asked.status === 'pending' ? asked : (nextToShoot(items, asked, new Set()) ?? asked);

/** With `single` the camera takes one photo and closes. */
const Capture = ({ run: { turnover, items }, asked, single, onClose }) => {
  const { t } = useTranslation();
  const camera = useCamera();
  const [itemId, setItemId] = useState(() => startingItem(items, asked, single).id);
  const [passed, setPassed] = useState(new Set());
  const [lastShot, setLastShot] = useState(null);
  const [askingWhy, setAskingWhy] = useState(false);
  const item = items.find(({ id }) => id === itemId);
  const next = single ? null : nextToShoot(items, item, passed);
  const progress = progressOf(items);

  const moveOn = () => {
    setAskingWhy(false);
    if (!next) return onClose(item);
    setPassed(new Set(passed).add(item.id));
    return setItemId(next.id);
  };

  const keep = async (shot) => {
    const saving = saveShot(turnover, item, shot);
    setLastShot({ item, shot });
    if (next) moveOn();
    try {
      const photoId = await saving;
      // The last shot is saved first, so that the list it returns to already counts it.
      if (!next) onClose(item);
      setLastShot((last) => (last?.shot === shot ? { item, photoId } : last));
    } catch (error) {
      showError(error);
      setLastShot(null);
      setItemId(item.id);
    }
  };

  const retake = () => {
    setItemId(lastShot.item.id);
    setLastShot(null);
  };

  return (
    <CameraFrame
      camera={camera}
      onClose={() => onClose(item)}
      caption={
        <View style={styles.caption}>
          <View style={layout.row}>
            <Text numberOfLines={1} style={[styles.detail, layout.fill]}>
              {item.roomNameSnapshot}
            </Text>
            <Text style={styles.detail}>{`${progress.completed}/${progress.total}`}</Text>
          </View>
          <ProgressBar progress={progress} style={styles.progress} />
        </View>
      }
      heading={
        <AppText variant="title" aria-live="polite" numberOfLines={2} style={styles.title}>
          {item.titleSnapshot}
        </AppText>
      }
      controls={
        <CaptureControls
          shutter={<Shutter camera={camera} onShot={keep} />}
          lastShot={lastShot}
          onRetake={retake}
          onNotApplicable={() => setAskingWhy(true)}
          onSkip={moveOn}
        />
      }
    >
      <Viewfinder camera={camera} deniedHint={t('run.camera.deniedInRun')}>
        <ItemGuidance item={item} round={turnover.round} />
        <ReferenceInset item={item} next={next} />
      </Viewfinder>
      {askingWhy && (
        <NotApplicableSheet
          {...{ turnover, item }}
          onSaved={moveOn}
          onClose={() => setAskingWhy(false)}
        />
      )}
    </CameraFrame>
  );
};

const CaptureScreen = ({ route: { params }, navigation }) => {
  const { turnoverId, turnoverItemId, retake } = params;
  const { member, workspace } = useAccount();
  const workspaceId = workspace?.id;
  const { data: run, loading } = useLocalQuery(runItemsQuery, { turnoverId, workspaceId });
  const asked = run?.items.find(({ id }) => id === turnoverItemId);
  const usable = Boolean(asked) && canWorkOn(member, run.turnover);

  // The list explains a turnover that was cancelled or reassigned in the middle of the run.
  useEffect(() => {
    if (!loading && !usable) navigation.popTo('TurnoverRun', { turnoverId });
  }, [loading, usable, navigation, turnoverId]);

  const close = ({ roomIdSnapshot: roomId }) => {
    // A slow camera can answer after the cleaner has left.
    if (navigation.isFocused()) navigation.popTo('TurnoverRun', { turnoverId, roomId });
  };
  if (!usable) return <View style={styles.blank} />;
  return <Capture run={run} asked={asked} single={Boolean(retake)} onClose={close} />;
};

const styles = StyleSheet.create({
  blank: { flex: 1, backgroundColor: colors.dark },
  caption: { gap: 6 },
  progress: { height: 4, backgroundColor: colors.body },
  title: { paddingTop: space.xs, paddingHorizontal: space.sm, color: colors.onDark },
  detail: { fontSize: 14, color: colors.chipBorder },
});

export default CaptureScreen;
