import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layout, radius, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import Tappable from '../common/Tappable';
import Photo from '../photos/Photo';
import SideBySide from '../photos/SideBySide';
import ZoomablePhoto from '../photos/ZoomablePhoto';
import { PhotoProblem, RedoReason } from './ItemNotes';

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

const ItemActions = ({ item, actions }) => {
  const { t } = useTranslation();
  const button = (title, icon, action, variant = 'text') => (
    <ActionButton
      small
      {...{ title, icon, variant }}
      onPress={() => action(item)}
      style={variant === 'text' && styles.textAction}
    />
  );
  const pending = item.status === 'pending';
  const shootTitle = item.photoId ? t('run.retake') : t('run.addPhoto');
  const canTick = !item.photoRequired && item.status !== 'done';
  return (
    <View style={styles.actions}>
      {button(t('run.reportIssue'), 'alert-circle-outline', actions.reportIssue)}
      {button(t('common.na'), 'remove-circle-outline', actions.notApplicable)}
      {!pending && button(shootTitle, 'camera-outline', actions.shoot)}
      {canTick && button(t('run.markDone'), 'checkmark', actions.markDone, 'outline')}
    </View>
  );
};

/** `actions` is null once the turnover can no longer be changed. `redo` marks a second round. */
const RunItemCard = ({ item, actions, portrait, redo, earlierPhoto, stuck, reported }) => {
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
      <PhotoProblem {...{ item, stuck, editable }} onRetake={shoot} />
      {reported && <Pill tone="blue" label={t('run.issueReported')} />}
      {editable && <ItemActions {...{ item, actions }} />}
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
    marginBottom: -space.xs,
  },
  textAction: { paddingHorizontal: space.xs },
});

export default memo(RunItemCard);
