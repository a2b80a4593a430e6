import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { confirm } from './confirm';
import { codeToShow, showError } from './errorText';

/**
 * A form checked by a zod schema made of core's `fields`. `submit` passes the clean values to
 * `onSubmit`. A refusal shows at the field that `fieldOfRefusal` names for its code, or else in
 * `<FormProblem>`; what was typed stays either way.
 */
export const useCheckedForm = ({ schema, defaultValues, onSubmit, fieldOfRefusal = {} }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const submitting = useRef(false);
  const submit = async () => {
    if (submitting.current) return;
    submitting.current = true;
    try {
      await form.handleSubmit(onSubmit)();
    } catch (error) {
      const code = codeToShow(error);
      form.setError(fieldOfRefusal[code] ?? 'root', { type: 'refusal', message: code });
    } finally {
      submitting.current = false;
    }
  };
  return { ...form, submit };
};

/** The values that the user changed, which is all that a `save` on an existing row may carry. */
export const changedValues = (values, original) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== original[name]));

const confirmDiscard = (message) =>
  confirm({
    title: t('common.discardTitle'),
    message,
    confirmLabel: t('common.discard'),
    danger: true,
  });

/** A sheet's `onClose`, which asks first while there is unsaved input. */
export const guardClosing = (unsaved, onClose) => async () => {
  if (!unsaved || (await confirmDiscard())) onClose();
};

/** Asks before the screen is left with unsaved input. Call the result once the input is saved. */
export const useDiscardGuard = (unsaved, { message, onDiscard } = {}) => {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!saved.current) {
      if (!(await confirmDiscard(message))) return;
      await onDiscard?.().catch(showError);
    }
    navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
};
