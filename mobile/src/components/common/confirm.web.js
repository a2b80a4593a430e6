import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createEmitter } from '../../utils/emitter';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Sheet from './Sheet';

let asked = null;
const { subscribe, emit } = createEmitter();

const settle = (agreed, next = null) => {
  asked?.resolve(agreed);
  asked = next;
  emit();
};

const answer = (agreed) => () => settle(agreed);

export const confirm = (question) =>
  new Promise((resolve) => settle(false, { ...question, resolve }));

export const withdrawQuestions = answer(false);

export const ConfirmHost = () => {
  const { t } = useTranslation();
  const question = useSyncExternalStore(subscribe, () => asked);
  if (!question) return null;
  return (
    <Sheet title={question.title} onClose={answer(false)}>
      {Boolean(question.message) && <AppText>{question.message}</AppText>}
      <ActionButton
        title={question.confirmLabel}
        variant={question.danger ? 'danger' : 'filled'}
        onPress={answer(true)}
      />
      <ActionButton title={t('common.cancel')} variant="grey" onPress={answer(false)} />
    </Sheet>
  );
};
