import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import localAlertService from '../../services/localAlertService';
import { useInFront } from '../../store/hooks';
import Banner from './Banner';
import { showError } from './errorText';

/**
 * The tap that asks for permission to notify, for wherever someone is about to wait for news. Once
 * the system will not ask again it is gone, unless it is to `explain` that.
 */
const NotificationOffer = ({ explain }) => {
  const { t } = useTranslation();
  const [permission, setPermission] = useState('granted');
  const inFront = useInFront();
  const inView = useIsFocused() && inFront;

  // It may have changed on another screen, or in the system's settings.
  useEffect(() => {
    if (inView) localAlertService.permission().then(setPermission, showError);
  }, [inView]);

  const ask = async () => {
    await localAlertService.askPermission();
    setPermission(await localAlertService.permission());
  };

  if (permission === 'granted' || (permission !== 'askable' && !explain)) return null;
  const { openSettings } = localAlertService;
  const actions = {
    askable: { actionLabel: t('inbox.offer.turnOn'), onAction: ask },
    blocked: openSettings && { actionLabel: t('inbox.offer.openSettings'), onAction: openSettings },
  };
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('inbox.offer.title')}
      message={t(`inbox.offer.${permission}`)}
      {...actions[permission]}
    />
  );
};

export default NotificationOffer;
