import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePass } from '../../components/camera/usePass';
import CameraSubject from '../../components/run/CameraSubject';
import { ITEM_PASSES } from '../../components/run/itemPasses';
import ItemSheet from '../../components/run/ItemSheet';
import PassCamera from '../../components/run/PassCamera';
import { markDone, saveShot } from '../../components/run/runActions';
import { canWorkOn, nextToShoot } from '../../components/run/runState';
import { useAccount, useLocalQuery } from '../../store/hooks';

/** With `retake` the camera takes one photo and closes. */
const Capture = ({ run, askedId, purpose, retake, navigation }) => {
  const { t } = useTranslation();
  const { turnover, items } = run;
  const { id: turnoverId, round } = turnover;
  // The item's id, since a slow shot may move the camera on beneath the sheet.
  const [askingWhy, setAskingWhy] = useState(null);
  const kind = ITEM_PASSES[purpose];
  const wanted = retake ? [] : kind.wanted(run);

  const close = ({ item }) => {
    const room = purpose !== 'found' && { roomId: item.roomIdSnapshot };
    // A slow camera can answer after the cleaner has left.
    if (navigation.isFocused()) navigation.popTo('TurnoverRun', { turnoverId, ...room });
  };
  const pass = usePass({
    first() {
      const asked = items.find(({ id }) => id === askedId) ?? wanted[0] ?? items[0];
      // A reloaded page names the item at which the camera was opened, which may be long done.
      const instead = !kind.isOpen(run, asked) && nextToShoot(wanted, asked);
      return kind.stepOf(instead || asked, turnover);
    },
    nextAfter({ item }, passed) {
      const next = nextToShoot(wanted, item, passed);
      return next && kind.stepOf(next, turnover);
    },
    save: ({ id }, shot) => saveShot(shot, { purpose, place: { turnoverItemId: id, round } }),
    onEnd: close,
  });
  const { step, moveOn } = pass;
  const item = items.find(({ id }) => id === step.id) ?? step.item;

  const tick = async () => {
    await markDone(turnover, item);
    await moveOn();
  };
  const withoutPhoto =
    item.photoRequired || item.photoId
      ? { title: t('common.na'), onPress: () => setAskingWhy(item.id) }
      : { title: t('run.markDone'), onPress: tick };
  const skip = { title: t('run.skip'), onPress: moveOn };
  const report = () => navigation.navigate('ReportCamera', { turnoverItemId: item.id });

  return (
    <PassCamera
      pass={pass}
      progress={kind.progress(run)}
      actions={{ result: [withoutPhoto, skip], found: [skip], extra: [] }[purpose]}
      deniedHint={purpose === 'result' ? t('run.camera.deniedInRun') : undefined}
      onReport={report}
      onClose={() => close(step)}
    >
      {askingWhy && (
        <ItemSheet
          kind="na"
          itemId={askingWhy}
          run={run}
          onSaved={() => askingWhy === item.id && moveOn()}
          onClose={() => setAskingWhy(null)}
        />
      )}
    </PassCamera>
  );
};

const CaptureScreen = ({ route: { params }, navigation }) => {
  const { turnoverId, turnoverItemId: askedId, retake } = params;
  const purpose = Object.hasOwn(ITEM_PASSES, params.purpose) ? params.purpose : 'result';
  const { member, workspace } = useAccount();
  const place = { turnoverId, workspaceId: workspace?.id };
  const { data, loading } = useLocalQuery(ITEM_PASSES[purpose].query, place);
  return (
    <CameraSubject
      subject={data && canWorkOn(member, data.turnover) && data}
      loading={loading}
      // The list explains a turnover that was cancelled or reassigned in the middle of the run.
      onGone={() => navigation.popTo('TurnoverRun', { turnoverId })}
    >
      {(run) => <Capture {...{ run, askedId, purpose, retake, navigation }} />}
    </CameraSubject>
  );
};

export default CaptureScreen;
