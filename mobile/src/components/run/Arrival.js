import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Photo from '../photos/Photo';

/** Opens a run whose host wants some items photographed as they were found. */
export const ArrivalList = ({ items, header }) => {
  const { t } = useTranslation();
  return (
    <FlatList
      data={items}
      tabIndex={0}
      contentContainerStyle={layout.column}
      ListHeaderComponent={
        <View style={layout.stack}>
          {header}
          <Banner icon="footsteps" title={t('run.found.title')} message={t('run.found.message')} />
        </View>
      }
      renderItem={({ item }) => (
        <Card role="group" aria-label={item.titleSnapshot} style={layout.row}>
          <Photo
            photoId={item.referencePhotoIdSnapshot}
            label={t('run.referenceOf', { title: item.titleSnapshot })}
            style={styles.reference}
          />
          <View style={layout.fill}>
            <AppText variant="cardTitle">{item.titleSnapshot}</AppText>
            <AppText variant="meta">{item.roomNameSnapshot}</AppText>
          </View>
        </Card>
      )}
    />
  );
};

export const ArrivalBar = ({ onBegin, onSkip }) => {
  const { t } = useTranslation();
  return (
    <View style={layout.wrap}>
      <ActionButton variant="grey" title={t('run.skip')} onPress={onSkip} style={styles.side} />
      <ActionButton
        icon="camera"
        title={t('run.found.begin')}
        onPress={onBegin}
        style={styles.main}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  reference: { width: 88 },
  side: { flexGrow: 1, paddingHorizontal: space.md },
  main: { flexGrow: 4, paddingHorizontal: space.md },
});
