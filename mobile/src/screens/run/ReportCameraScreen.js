import { useTranslation } from 'react-i18next';
import { usePass } from '../../components/camera/usePass';
import { useUnsavedPhotos } from '../../components/camera/useUnsavedPhotos';
import { useDiscardGuard } from '../../components/common/forms';
import { useHeldSubject } from '../../components/common/FormSubject';
import CameraSubject from '../../components/run/CameraSubject';
import PassCamera from '../../components/run/PassCamera';
import { saveShot } from '../../components/run/runActions';
import { reportPlaceQuery } from '../../queries/run';
import { useAccount, useLocalQuery } from '../../store/hooks';

const SHOTS = ['wide', 'close'];

const ReportCamera = ({ about, navigation }) => {
  const { t } = useTranslation();
  const photos = useUnsavedPhotos();
  const allowLeaving = useDiscardGuard(photos.ids.length > 0, photos.onLeaving({}));
  // The damage is worth reporting even if the turnover is taken away meanwhile.
  useHeldSubject(true);
  const place = { propertyId: about.propertyId, turnoverItemId: about.turnoverItemId };
  const steps = SHOTS.map((id) => ({
    id,
    title: t(`run.report.${id}.title`),
    instruction: t(`run.report.${id}.guidance`),
    caption: `${t('run.report.caption')} · ${about.item}`,
  }));

  const pass = usePass({
    first: () => steps[Math.min(photos.ids.length, steps.length - 1)],
    nextAfter: ({ id }) => steps[SHOTS.indexOf(id) + 1],
    async save(step, shot) {
      const photoId = await saveShot(shot, { purpose: 'issue', place, about, inForm: true });
      photos.add(photoId);
      return photoId;
    },
    onEnd() {
      allowLeaving();
      navigation.replace('IssueEdit', { ...place, unsavedIds: photos.ids });
    },
  });
  return (
    <PassCamera
      pass={pass}
      actions={[{ title: t('run.skip'), onPress: pass.moveOn }]}
      onClose={navigation.goBack}
    />
  );
};

/** Takes a wide shot and a close-up of some damage, and hands them to the form of a new issue. */
const ReportCameraScreen = ({ route: { params }, navigation }) => {
  const { workspace } = useAccount();
  const place = { turnoverItemId: params.turnoverItemId, workspaceId: workspace?.id };
  const { data, loading } = useLocalQuery(reportPlaceQuery, place);
  return (
    <CameraSubject subject={data} loading={loading} onGone={navigation.goBack}>
      {(about) => <ReportCamera {...{ about, navigation }} />}
    </CameraSubject>
  );
};

export default ReportCameraScreen;
