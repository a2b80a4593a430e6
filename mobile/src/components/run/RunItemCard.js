import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import Remark from '../common/Remark';
import Tappable from '../common/Tappable';
import Photo from '../photos/Photo';
import SideBySide from '../photos/SideBySide';
import ZoomablePhoto from '../photos/ZoomablePhoto';
import FurtherPhotos from './FurtherPhotos';
import ItemActions from './ItemActions';
import { PhotoProblem, RedoReason } from './ItemNotes';
import { isNewlyAdded } from './runState';

const StatusPill = ({ item: { status, photoRequired } }) => {
  const { t } = useTranslation();
  if (status === 'pending') return photoRequired ? null : <Pill label={t('run.photoOptional')} />;
  if (status === 'na') return <Pill tone="yellow" label={t('common.na')} />;
  if (status === 'flagged') return <Pill tone="red" label={t('common.state.needs_fixes')} />;
  return <Pill tone="green" label={t('common.done')} />;
};

const EmptyResult = ({ item, editable, onShoot, style }) => {
  const { t } = useTranslation();
  if (item.naReason)
    return <Photo emptyIcon="remove-circle-outline" emptyText={t('common.na')} style={style} />;
  if (!editable || item.status !== 'pending') {
    return <Photo emptyIcon="camera-outline" emptyText={t('run.noPhoto')} style={style} />;
  }
  return (
    <Tappable
      aria-label={t('run.takePhotoOf', { title: item.titleSnapshot })}
      onPress={onShoot}
      style={[styles.slot, style]}
    >
      <Icon name="camera" size={30} color={colors.accentStrong} />
      <Text style={styles.slotLabel}>{t('run.camera.shutter')}</Text>
    </Tappable>
  );
};

/** `actions` is null once the turnover can no longer be changed. `redo` marks a second round. */
const RunItemCard = ({
  item,
  actions,
  portrait,
  redo,
  earlierPhoto,
  further,
  toFind,
  stuck,
  reported,
}) => {
  const { t } = useTranslation();
  const title = item.titleSnapshot;
  const editable = Boolean(actions);
  const shape = portrait && styles.portrait;
  const shoot = () => actions.shoot(item);
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.heading}>
        <View style={layout.fill}>
          {redo && <AppText variant="meta">{item.roomNameSnapshot}</AppText>}
          <AppText variant="cardTitle">{title}</AppText>
        </View>
        <StatusPill item={item} />
      </View>
      {editable && isNewlyAdded(item) && <Pill tone="blue" label={t('run.added.pill')} />}
      {item.instructionSnapshot && <AppText>{item.instructionSnapshot}</AppText>}
      {redo && <RedoReason {...{ item, earlierPhoto }} />}
      <SideBySide
        reference={
          <ZoomablePhoto
            photoId={item.referencePhotoIdSnapshot}
            label={t('run.referenceOf', { title })}
            emptyText={t('common.noReference')}
            style={shape}
          />
        }
        result={
          item.photoId ? (
            <ZoomablePhoto
              photoId={item.photoId}
              label={t('run.resultOf', { title })}
              style={shape}
            />
          ) : (
            <EmptyResult {...{ item, editable }} onShoot={shoot} style={shape} />
          )
        }
      />
      {item.naReason && <AppText>{t('run.na.given', { reason: item.naReason })}</AppText>}
      {further && <FurtherPhotos title={title} photos={further} />}
      {Boolean(item.note) && <Remark tone="info" icon="chatbox-outline" text={item.note} />}
      <PhotoProblem {...{ item, stuck, editable }} onRetake={shoot} />
      {reported && <Pill tone="blue" label={t('run.issueReported')} />}
      {editable && <ItemActions {...{ item, actions, toFind }} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.sm },
  slot: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.control,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSoft,
  },
  portrait: { aspectRatio: 3 / 4 },
  slotLabel: { fontSize: 14, fontWeight: '700', textAlign: 'center', color: colors.accentStrong },
});

export default memo(RunItemCard);
