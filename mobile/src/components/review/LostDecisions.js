import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { discardEntry } from '../../store/actions';
import { layout } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import { describeErrorCode } from '../common/errorText';
import Sheet from '../common/Sheet';
import { useLostDecisions } from './useLostDecisions';

/** This reviewer's decisions that the server refused. It stays above the list until it is read. */
const LostDecisions = ({ turnover, turnoverItems }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const lost = useLostDecisions(turnover.id);
  if (lost.length === 0) return null;

  const title = t('review.lost.title', { count: lost.length });
  const describe = ({ decision, payload }) =>
    t(`review.lost.${decision}`, {
      title: turnoverItems.find((item) => item.id === payload.id)?.titleSnapshot,
    });
  const dismiss = async () => {
    for (const { id } of lost) await discardEntry(id);
    setOpen(false);
  };

  return (
    <View style={layout.column}>
      <Banner
        tone="error"
        title={title}
        message={describeErrorCode(lost[0].lastError)}
        actionLabel={t('review.lost.details')}
        onAction={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {lost.map((entry) => (
            <Card key={entry.id}>
              <AppText variant="cardTitle">{describe(entry)}</AppText>
              {Boolean(entry.payload.note) && (
                <AppText selectable>{t('review.yourNote', { note: entry.payload.note })}</AppText>
              )}
              <AppText variant="error">{describeErrorCode(entry.lastError)}</AppText>
            </Card>
          ))}
          <ActionButton title={t('review.lost.dismiss')} onPress={dismiss} />
        </Sheet>
      )}
    </View>
  );
};

export default LostDecisions;
