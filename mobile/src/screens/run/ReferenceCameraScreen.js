import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePass } from '../../components/camera/usePass';
import CameraSubject from '../../components/run/CameraSubject';
import PassCamera from '../../components/run/PassCamera';
import { saveShot } from '../../components/run/runActions';
import { nextToShoot } from '../../components/run/runState';
import { checklistQuery } from '../../queries/checklist';
import { useAccount, useLocalQuery } from '../../store/hooks';

const stepsOf = (rooms) =>
  rooms
    .flatMap((room) => room.items.map((item) => ({ room, item })))
    .map(({ room, item }, sortOrder) => ({
      id: item.id,
      sortOrder,
      title: item.title,
      caption: room.name,
      instruction: item.instruction,
      referenceId: item.referencePhotoId,
    }));

const ReferenceCamera = ({ rooms, navigation }) => {
  const { t } = useTranslation();
  const steps = stepsOf(rooms);
  const lacking = steps.filter((step) => !step.referenceId);
  const [renewing] = useState(lacking.length === 0);
  const wanted = renewing ? steps : lacking;
  const close = () => navigation.isFocused() && navigation.goBack();

  const pass = usePass({
    first: () => wanted[0],
    nextAfter: (step, passed) => nextToShoot(wanted, step, passed),
    save: ({ id }, shot) => saveShot(shot, { purpose: 'reference', place: { itemId: id } }),
    onEnd: close,
  });
  const completed = renewing ? pass.passed.size : steps.length - lacking.length;
  return (
    <PassCamera
      pass={pass}
      progress={{ completed, total: steps.length }}
      actions={[{ title: t('run.skip'), onPress: pass.moveOn }]}
      onClose={close}
    />
  );
};

/** Visits a checklist's items that have no reference photo or, if each has one, all of them. */
const ReferenceCameraScreen = ({ route: { params }, navigation }) => {
  const { workspace } = useAccount();
  const place = { propertyId: params.propertyId, workspaceId: workspace?.id };
  const { data, loading } = useLocalQuery(checklistQuery, place);
  const hasItems = data?.some((room) => room.items.length > 0);
  return (
    <CameraSubject subject={hasItems && data} loading={loading} onGone={navigation.goBack}>
      {(rooms) => <ReferenceCamera {...{ rooms, navigation }} />}
    </CameraSubject>
  );
};

export default ReferenceCameraScreen;
