import { createRef, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Sheet from './Sheet';

const host = createRef();

export const confirm = (question) =>
  new Promise((resolve) => host.current({ ...question, resolve }));

export const ConfirmHost = () => {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  useImperativeHandle(host, () => setQuestion, []);
  if (!question) return null;

  const answer = (agreed) => () => {
    setQuestion(null);
    question.resolve(agreed);
  };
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
