import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import NotSentLine from './NotSentLine';
import NotSentRemedies from './NotSentRemedies';
import { describeCard } from './notSentWords';
import { shareCard } from './shareCard';

// A turnover may have a hundred photos here, and its buttons should stay in reach.
const FIRST_LINES = 4;

/** The work on one turnover or other subject that the server does not have. */
const NotSentCard = ({ card, stuck }) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const { title, detail } = describeCard(card);
  const lines = showsAll ? card.lines : card.lines.slice(0, FIRST_LINES);
  return (
    <Card role="group" aria-label={title}>
      <View>
        <AppText variant="cardTitle">{title}</AppText>
        {Boolean(detail) && <AppText variant="meta">{detail}</AppText>}
      </View>
      {lines.map((line) => (
        <NotSentLine key={line.id} line={line} />
      ))}
      {lines.length < card.lines.length && (
        <ActionButton
          small
          variant="text"
          title={t('outbox.showAll', { total: card.lines.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {stuck ? (
        <NotSentRemedies card={card} />
      ) : (
        <View style={layout.wrap}>
          <ActionButton
            small
            variant="outline"
            title={t('common.share')}
            onPress={() => shareCard(card)}
          />
        </View>
      )}
    </Card>
  );
};

export default NotSentCard;
