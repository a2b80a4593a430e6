import { itemsBlockingFinish } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import { confirm } from '../common/confirm';
import { submitTurnover } from './runActions';
import { isUnanswered, itemsToShoot, titlesOf } from './runState';

// The question has more room than the bar.
const NAMED_IN_QUESTION = 12;

/** Under the thumb: the camera while photos are missing, then Finish. */
const FinishBar = ({ turnover, items, roomId, onShoot }) => {
  const { t } = useTranslation();
  const missing = itemsBlockingFinish(items);
  const toShoot = itemsToShoot(turnover, items);
  const unanswered = items.filter((item) => isUnanswered(turnover, item));
  const naming = (key, named, limit) =>
    named.length > 0 && t(key, { count: named.length, titles: titlesOf(named, limit) });

  const finish = async () => {
    const unticked = items.filter(
      (item) => item.status === 'pending' && !unanswered.includes(item),
    );
    const lines = [
      naming('run.finish.unanswered', unanswered, NAMED_IN_QUESTION),
      naming('run.finish.unticked', unticked),
      t('run.finish.effect'),
    ];
    const agreed = await confirm({
      title: t('run.finish.question'),
      message: lines.filter(Boolean).join('\n\n'),
      confirmLabel: t('run.finish.confirm'),
    });
    if (agreed) await submitTurnover(turnover);
  };

  if (toShoot.length === 0) {
    return <ActionButton icon="checkmark" title={t('run.finish.action')} onPress={finish} />;
  }
  const first = toShoot.find((item) => item.roomIdSnapshot === roomId) ?? toShoot[0];
  return (
    <>
      <AppText variant="meta" numberOfLines={1}>
        {naming('run.finish.missing', missing) || naming('run.finish.unanswered', unanswered)}
      </AppText>
      <View style={layout.wrap}>
        <ActionButton
          disabled={missing.length > 0}
          variant="grey"
          title={t('run.finish.action')}
          onPress={finish}
          style={styles.side}
        />
        <ActionButton
          icon="camera"
          title={t('run.takePhotos')}
          onPress={() => onShoot(first)}
          style={styles.main}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  side: { flexGrow: 1, paddingHorizontal: space.md },
  main: { flexGrow: 4, paddingHorizontal: space.md },
});

export default FinishBar;
