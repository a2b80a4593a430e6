import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { beforeChoicesQuery } from '../../queries/damage';
import { useLocalQuery } from '../../store/hooks';
import { colors, layout, space } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import AppText from '../common/AppText';
import Dropdown from '../common/Dropdown';
import QueryView from '../common/QueryView';
import Sheet from '../common/Sheet';
import Tappable from '../common/Tappable';
import Photo from '../photos/Photo';

const Choice = ({ photo, isChosen, onPress }) => {
  const label = `${photo.roomName} · ${photo.title}`;
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      {...{ onPress }}
      style={styles.choice}
    >
      <Photo photoId={photo.id} label={label} style={isChosen && styles.chosen} />
      <AppText variant="meta">{label}</AppText>
    </Tappable>
  );
};

/** Picks a damage report's "before" among the photos of the `earlier` turnovers, newest first. */
const BeforeSheet = ({ issue, earlier, timezone, chosen, onChoose, onClose }) => {
  const { t } = useTranslation();
  const [turnoverId, setTurnoverId] = useState(chosen?.turnoverId ?? earlier[0].id);
  const query = useLocalQuery(beforeChoicesQuery, { turnoverId, issue });
  const title = t('evidence.damage.chooseBefore');
  const choose = ({ id }) => {
    onChoose(id);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Dropdown
        label={t('evidence.damage.turnover')}
        value={turnoverId}
        onChange={setTurnoverId}
        options={earlier.map(({ id, submittedAt }) => ({
          value: id,
          label: formatDateTime(submittedAt, timezone),
        }))}
      />
      <QueryView query={query}>
        {(photos) =>
          photos.length === 0 ? (
            <AppText>{t('evidence.damage.noChoices')}</AppText>
          ) : (
            <View role="radiogroup" aria-label={title} style={layout.wrap}>
              {photos.map((photo) => (
                <Choice
                  key={photo.id}
                  photo={photo}
                  isChosen={photo.id === chosen?.id}
                  onPress={() => choose(photo)}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  choice: { width: '48%', alignSelf: 'flex-start', gap: space.xs },
  chosen: { borderWidth: 3, borderColor: colors.accent },
});

export default BeforeSheet;
