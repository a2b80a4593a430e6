import { sharedPhotoFileName } from '@rental-checklist/core';
import { hasFile } from '../../queries/notSent';
import { sharePhoto, sharePhotosWithText } from '../../store/sharing';
import { typedTextOf } from '../../utils/typedText';
import { shareText } from '../common/shareText';
import { describeCard, describeLine } from './notSentWords';

/** Everything on a "Not sent" card, in the plainest form that holds it: a text, a JPEG or a ZIP. */
export const shareCard = (card) => {
  const { title, detail } = describeCard(card);
  const text = [[title, detail], ...card.lines.map(describeLine).map(Object.values)]
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .join('\n\n');
  const photos = card.lines.filter(hasFile).map((line) => ({
    photoId: line.photoId,
    fileName: sharedPhotoFileName({
      propertyName: title,
      title: describeLine(line).name,
      capturedAt: line.at,
      timezone: card.timezone,
    }),
  }));
  if (photos.length === 0) return shareText(text);

  const [{ photoId, fileName }] = photos;
  const hasTyping = card.lines.some(({ payload }) => typedTextOf(payload));
  if (photos.length === 1 && !hasTyping) return sharePhoto(photoId, fileName);
  return sharePhotosWithText(photos, text, fileName.replace(/_.*/, '_not-sent.zip'));
};
