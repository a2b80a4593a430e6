import { t } from 'i18next';
import { Alert } from 'react-native';

/** Resolves to whether the user agreed. */
export const confirm = ({ title, message, confirmLabel, danger }) =>
  new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: danger ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ]);
  });

// Only the browser has to draw the question itself.
export const ConfirmHost = () => null;
