import { shapeOf } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { photoRow } from '../../queries/review';
import { useLocalQuery, usePhotoSource } from '../../store/hooks';
import { colors, layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppModal from '../common/AppModal';
import AppText from '../common/AppText';
import { useGestures } from '../common/gestures';
import IconButton from '../common/IconButton';
import UseAsReference from './UseAsReference';
import ZoomStage from './ZoomStage';

const describeShortfall = (status, smaller, t) => {
  if (status === 'loading') return t('review.viewer.loading');
  if (status === 'unavailable') return t('common.photoUnavailable');
  // The engine answers with the preview when it cannot get the full size.
  return smaller ? t('review.viewer.previewOnly') : ' ';
};

/**
 * Flipping between `photos` keeps the zoom, so the same corner can be compared in each. Another
 * `firstId` starts afresh. The children stand at the foot.
 */
const PhotoViewer = ({ photos, firstId, onClose, children }) => {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [choice, setChoice] = useState({});
  const chosenId = choice.firstId === firstId ? choice.photoId : firstId;
  const { photoId, label, caption } = photos.find((p) => p.photoId === chosenId) ?? photos[0];
  const preview = usePhotoSource(photoId, 'thumb');
  const full = usePhotoSource(photoId, 'full');
  const row = useLocalQuery(photoRow, photoId).data;
  const [widths, setWidths] = useState({});
  const safeArea = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  const gestures = useGestures(onClose);
  if (!gestures) return null;

  return (
    <AppModal label={label} onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <gestures.GestureHandlerRootView style={[styles.viewer, safeArea]}>
        <View style={[layout.row, styles.bar]}>
          <View style={layout.fill}>
            <AppText variant="cardTitle" numberOfLines={2} style={styles.text}>
              {label}
            </AppText>
            <AppText variant="meta" style={styles.text}>
              {caption ?? ' '}
            </AppText>
          </View>
          <IconButton
            icon="close"
            label={t('common.close')}
            color={colors.onDark}
            onPress={onClose}
          />
        </View>
        <ZoomStage
          key={firstId}
          gestures={gestures}
          label={label}
          shape={row ? shapeOf(row) : 4 / 3}
          onLoad={(uri, width) => setWidths((known) => ({ ...known, [uri]: width }))}
          sources={{ [`${photoId} preview`]: preview.source, [photoId]: full.source }}
        />
        <View style={[styles.bar, styles.foot]}>
          <AppText variant="meta" role="status" style={[styles.text, layout.centred]}>
            {describeShortfall(
              full.status,
              widths[full.source?.uri] < (row?.fileWidth ?? row?.width),
              t,
            )}
          </AppText>
          {photos.length > 1 && (
            <ScrollView
              horizontal
              role="radiogroup"
              aria-label={t('review.viewer.compare')}
              style={styles.choices}
              contentContainerStyle={layout.row}
            >
              {photos.map((photo) => (
                <ActionButton
                  key={photo.photoId}
                  small
                  role="radio"
                  aria-checked={photo.photoId === photoId}
                  title={photo.name}
                  variant={photo.photoId === photoId ? 'filled' : 'grey'}
                  onPress={() => setChoice({ firstId, photoId: photo.photoId })}
                />
              ))}
            </ScrollView>
          )}
          <UseAsReference photoId={photoId} />
          {children}
        </View>
      </gestures.GestureHandlerRootView>
    </AppModal>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.dark },
  bar: { paddingHorizontal: space.page, paddingVertical: space.sm },
  foot: { alignItems: 'center', gap: space.sm, paddingBottom: space.page },
  choices: { flexGrow: 0, maxWidth: '100%' },
  text: { color: colors.onDark },
});

export default PhotoViewer;
