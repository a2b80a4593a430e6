import { isHost } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { referenceOfferQuery } from '../../queries/review';
import { newId, performAll } from '../../store/actions';
import { useAccount, useLocalQuery } from '../../store/hooks';
import ActionButton from '../common/ActionButton';
import { confirm } from '../common/confirm';
import Pill from '../common/Pill';

/** Offers a host to make an approved result its item's reference. For any other photo, nothing. */
const UseAsReference = ({ photoId }) => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const offer = useLocalQuery(referenceOfferQuery, photoId).data;
  if (!isHost(member) || !offer || offer.photoId !== photoId) return null;
  if (offer.isCurrent) {
    return (
      <Pill tone="green" label={t('review.reference.current')} style={{ alignSelf: 'center' }} />
    );
  }

  const copy = async () => {
    const agreed = await confirm({
      title: t('review.reference.title', { title: offer.item.title }),
      message: t('review.reference.body'),
      confirmLabel: t('review.reference.confirm'),
    });
    if (!agreed) return;
    const id = newId();
    await performAll([
      ['photo.copyAsReference', { id, photoId }],
      ['item.save', { id: offer.item.id, referencePhotoId: id }],
    ]);
  };
  return (
    <ActionButton
      small
      variant="outline"
      icon="image-outline"
      title={t('review.reference.action')}
      onPress={copy}
    />
  );
};

export default UseAsReference;
