import { t } from 'i18next';
import { Alert } from 'react-native';

const unanswered = new Set();

/** Resolves to whether the user agreed. */
export const confirm = ({ title, message, confirmLabel, danger }) =>
  new Promise((resolve) => {
    const answer = (agreed) => {
      unanswered.delete(answer);
      resolve(agreed);
    };
    unanswered.add(answer);
    Alert.alert(title, message, [
      { text: t('common.cancel'), style: 'cancel', onPress: () => answer(false) },
      {
        text: confirmLabel,
        style: danger ? 'destructive' : 'default',
        onPress: () => answer(true),
      },
    ]);
  });

/** Answers no. React Native cannot close the system's dialog, but its buttons then do nothing. */
export const withdrawQuestions = () => unanswered.forEach((answer) => answer(false));

// Only the browser has to draw the question itself.
export const ConfirmHost = () => null;
