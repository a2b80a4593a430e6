import { useNavigation } from '@react-navigation/native';
import { can } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { outboxSubject } from '../../queries/inbox';
import { discardEntry, retryEntry } from '../../store/actions';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { sharePhoto } from '../../store/sharing';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { confirm } from '../common/confirm';
import { describeErrorCode } from '../common/errorText';
import { shareText } from '../common/shareText';
import Photo from '../photos/Photo';

const TYPED_FIELDS = ['name', 'title', 'email', 'addressNote', 'instruction', 'naReason', 'note'];

const typedTextOf = (payload) =>
  TYPED_FIELDS.map((field) => payload?.[field])
    .filter(Boolean)
    .join('\n');

/** Opens the form that an unsaved photo was taken in, if the member can do that from here. */
const ContinueButton = ({ entry: { workspaceId, photoId, purpose, place } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useAccount();
  const forItem = purpose === 'reference';
  if (member?.workspaceId !== workspaceId || (forItem && !can(member, 'manage'))) return null;
  return (
    <ActionButton
      small
      title={t('outbox.continue')}
      onPress={() =>
        navigation.replace(forItem ? 'ItemEdit' : 'IssueEdit', { ...place, unsavedIds: [photoId] })
      }
    />
  );
};

const PHOTO_NAMES = {
  result: 'outbox.what.photo',
  reference: 'checklist.reference',
  issue: 'outbox.what.issuePhoto',
};

/** One piece of work that the server does not have: what it is, why, and what can be done. */
const NotSentCard = ({ entry }) => {
  const { t } = useTranslation();
  const { id, op, payload, photoId, turnoverId, at, state, lastError } = entry;
  const isPhoto = entry.kind === 'photo';
  const hasFile = isPhoto && state !== 'lost';
  const typed = typedTextOf(payload);
  const { data: subject } = useLocalQuery(outboxSubject, {
    turnoverId,
    turnoverItemId: (entry.place ?? payload)?.turnoverItemId ?? payload?.id,
  });
  const what = isPhoto
    ? t(PHOTO_NAMES[entry.purpose])
    : t([`outbox.step.${op.replace('.', '_')}`, `outbox.what.${op.split('.')[0]}`]);

  const share = () =>
    hasFile
      ? sharePhoto(photoId, `${at.replace(/\D/g, '')}.jpg`)
      : shareText([subject, typed].filter(Boolean).join('\n'));
  const discard = async () => {
    const agreed = await confirm({
      title: t('outbox.discardQuestion'),
      message: t('outbox.discardDetail'),
      confirmLabel: t('common.discard'),
      danger: true,
    });
    if (agreed) await discardEntry(id);
  };

  return (
    <Card>
      <View style={layout.row}>
        {hasFile && <Photo photoId={photoId} label={what} style={styles.photo} />}
        <View style={layout.fill}>
          <AppText variant="cardTitle">{what}</AppText>
          {Boolean(subject) && <AppText>{subject}</AppText>}
          <AppText variant="meta">{formatDateTime(at)}</AppText>
        </View>
      </View>
      {Boolean(typed) && <AppText selectable>{typed}</AppText>}
      <AppText variant="error">{describeErrorCode(lastError ?? state)}</AppText>
      <AppText variant="meta">{t(`outbox.advice.${state}`)}</AppText>
      <View style={layout.wrap}>
        {state === 'unsaved' ? (
          <ContinueButton entry={entry} />
        ) : (
          <ActionButton
            small
            variant="outline"
            title={t('common.retry')}
            onPress={() => retryEntry(id)}
          />
        )}
        {(hasFile || Boolean(typed)) && (
          <ActionButton small variant="outline" title={t('common.share')} onPress={share} />
        )}
        <ActionButton small variant="dangerText" title={t('common.discard')} onPress={discard} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ photo: { width: 96 } });

export default NotSentCard;
