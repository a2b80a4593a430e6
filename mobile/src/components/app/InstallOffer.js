import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import installService from '../../services/installService';
import { setPreferences } from '../../store/actions';
import { useHasUnsentWork, usePreferences } from '../../store/hooks';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import ButtonPair from '../common/ButtonPair';
import Card from '../common/Card';

const close = () => setPreferences({ installAnswered: true });
const install = () => Promise.all([installService.prompt(), close()]);

/** Shows from an accepted invite until it is answered. */
const InstallOffer = () => {
  const { t } = useTranslation();
  const { joinedHere, installAnswered } = usePreferences();
  const way = useSyncExternalStore(installService.onChange, installService.way);
  // On iOS the installed app has storage of its own, so unsent work would be left behind.
  const unsent = useHasUnsentWork();
  if (!joinedHere || installAnswered || !way || unsent) return null;

  const decline = { small: true, variant: 'outline', title: t('common.close'), onPress: close };
  return (
    <Card>
      <AppText variant="cardTitle">{t('account.install.title')}</AppText>
      <AppText>{t(`account.install.${way}`)}</AppText>
      {way === 'prompt' ? (
        <ButtonPair
          secondary={decline}
          primary={{ small: true, title: t('account.install.accept'), onPress: install }}
        />
      ) : (
        <ActionButton {...decline} />
      )}
    </Card>
  );
};

export default InstallOffer;
