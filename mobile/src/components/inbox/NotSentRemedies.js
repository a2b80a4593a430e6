import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasFile } from '../../queries/notSent';
import { discardEntry, retryEntry } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { layout } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import { confirm } from '../common/confirm';
import Remark from '../common/Remark';
import { reasonsOf } from './notSentWords';
import { shareCard } from './shareCard';

const adviceFor = ({ entries: [{ state }], formOpens, workspaceId }, chosenWorkspace) => {
  if (state !== 'unsaved') return state;
  if (!formOpens) return 'stranded';
  return workspaceId === chosenWorkspace?.id ? 'unsaved' : 'elsewhere';
};

/** Why a card's work is stuck, and what can be done about all of it. */
const NotSentRemedies = ({ card }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const advice = adviceFor(card, useAccount().workspace);
  const ids = card.entries.map(({ id }) => id);
  const [{ state, purpose, place }] = card.entries;

  const reopenForm = () =>
    navigation.push(purpose === 'reference' ? 'ItemEdit' : 'IssueEdit', {
      ...place,
      unsavedIds: ids,
    });
  const discard = async () => {
    const count = card.entries.filter(hasFile).length;
    const photos = count > 0 ? `${t('outbox.discardPhotos', { count })} ` : '';
    const agreed = await confirm({
      title: t('outbox.discardQuestion'),
      message: photos + t('outbox.discardDetail'),
      confirmLabel: t('common.discard'),
      danger: true,
    });
    // Last first, so that nothing is sent without what it builds on.
    if (agreed) for (const id of [...ids].reverse()) await discardEntry(id);
  };

  return (
    <>
      <Remark tone="error" icon="alert-circle-outline" text={reasonsOf(card).join('\n')} />
      <AppText variant="meta">{t(`outbox.advice.${advice}`)}</AppText>
      <View style={layout.wrap}>
        {advice === 'unsaved' && (
          <ActionButton small title={t('outbox.continue')} onPress={reopenForm} />
        )}
        {state !== 'unsaved' && (
          <ActionButton small title={t('common.retry')} onPress={() => retryEntry(...ids)} />
        )}
        <ActionButton
          small
          variant="outline"
          title={t('common.share')}
          onPress={() => shareCard(card)}
        />
        <ActionButton small variant="dangerText" title={t('common.discard')} onPress={discard} />
      </View>
    </>
  );
};

export default NotSentRemedies;
