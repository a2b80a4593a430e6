import { itemsBlockingFinish } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import { confirm } from '../common/confirm';
import { submitTurnover } from './runActions';

const NAMED = 3;

const titlesOf = (items) =>
  items
    .slice(0, NAMED)
    .map((item) => item.titleSnapshot)
    .concat(items.length > NAMED ? '…' : [])
    .join(', ');

/** Under the thumb: the camera while photos are missing, then Finish. */
const FinishBar = ({ turnover, items, roomId, onShoot }) => {
  const { t } = useTranslation();
  const missing = itemsBlockingFinish(items);

  const finish = async () => {
    const unticked = items.filter((item) => item.status === 'pending');
    const reminder = t('run.finish.unticked', {
      count: unticked.length,
      titles: titlesOf(unticked),
    });
    const agreed = await confirm({
      title: t('run.finish.question'),
      message: [...(unticked.length > 0 ? [reminder] : []), t('run.finish.effect')].join('\n\n'),
      confirmLabel: t('run.finish.confirm'),
    });
    if (agreed) await submitTurnover(turnover);
  };

  if (missing.length === 0) {
    return <ActionButton icon="checkmark" title={t('run.finish.action')} onPress={finish} />;
  }
  const first = missing.find((item) => item.roomIdSnapshot === roomId) ?? missing[0];
  return (
    <>
      <AppText variant="meta" numberOfLines={1}>
        {t('run.finish.missing', { count: missing.length, titles: titlesOf(missing) })}
      </AppText>
      <View style={layout.wrap}>
        <ActionButton disabled variant="grey" title={t('run.finish.action')} style={styles.side} />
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
