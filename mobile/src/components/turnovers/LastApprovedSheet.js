import { isHost } from '@rental-checklist/core';
import { StyleSheet, View } from 'react-native';
import { lastApprovedQuery } from '../../queries/review';
import { useAccount, useLocalQuery } from '../../store/hooks';
import { space } from '../../theme';
import AppText from '../common/AppText';
import QueryView from '../common/QueryView';
import Remark from '../common/Remark';
import Sheet from '../common/Sheet';
import RecordedPhoto from '../photos/RecordedPhoto';
import { useTrail } from './TrailContext';
import { viewOf } from './viewOf';

const Comparison = ({ title, earlier, found }) => {
  const trail = useTrail();
  const { t } = trail;
  const { member } = useAccount();
  const photos = [earlier, found].filter(Boolean);
  const nameOf = (photo) => t(photo === found ? 'trail.kind.found' : 'trail.compare.lastApproved');
  const set = photos.map((photo) => viewOf(photo, nameOf(photo), title, trail));
  return (
    <>
      {!earlier && <Remark tone="info" icon="information-circle" text={t('trail.compare.none')} />}
      {!isHost(member) && <AppText variant="meta">{t('trail.compare.ownOnly')}</AppText>}
      {set.map(({ name, label, caption }, index) => (
        <View key={name} role="group" aria-label={name} style={styles.side}>
          <AppText variant="cardTitle">{name}</AppText>
          <RecordedPhoto photo={photos[index]} {...{ label, set }} />
          <AppText variant="meta">{caption}</AppText>
        </View>
      ))}
    </>
  );
};

/** How an item was last left and approved, above how it was `found`. */
const LastApprovedSheet = ({ title, found, onClose }) => {
  const query = useLocalQuery(lastApprovedQuery, found.turnoverItemId);
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryView query={query}>
        {({ photo }) => <Comparison {...{ title, found }} earlier={photo} />}
      </QueryView>
    </Sheet>
  );
};

const styles = StyleSheet.create({ side: { gap: space.xs } });

export default LastApprovedSheet;
