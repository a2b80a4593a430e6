import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { confirm } from './confirm';
import { codeToShow } from './errorText';
import { useHeldSubject } from './FormSubject';
import { useStoredValues } from './useStoredValues';

const fieldsOf = (schema, row) =>
  Object.fromEntries(Object.keys(schema.shape).map((name) => [name, row[name]]));

/**
 * A form checked by a zod schema made of core's `fields`. It edits the live row `stored`, or without
 * one starts from `defaultValues`. `submit` calls `onSubmit(values, changes)` with the clean values
 * and those of them that the user changed, which for a new row is all.
 *
 * A refusal shows at the field that `fieldOfRefusal` names for its code, or else in `<FormProblem>`;
 * what was typed stays either way. It also stays when the form's subject is `gone`, which the
 * `FormSubject` around it tells if the caller does not. Unless it `savesWhenGone`, the form is then
 * `stranded`: its text can only be copied.
 */
export const useCheckedForm = ({
  schema,
  stored,
  defaultValues,
  onSubmit,
  fieldOfRefusal = {},
  gone: knownGone = false,
  savesWhenGone = false,
}) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: stored ? fieldsOf(schema, stored) : defaultValues,
  });
  const { clashing, takeChanges } = useStoredValues(form, schema, stored);
  const gone = useHeldSubject(form.formState.isDirty) || knownGone;
  const stranded = gone && !savesWhenGone;

  const save = async (values) => {
    // The keyboard would cover the choice, which stands under its field.
    if (clashing.length > 0) Keyboard.dismiss();
    else await onSubmit(values, takeChanges(values));
  };
  const submitting = useRef(false);
  const submit = async () => {
    if (submitting.current || stranded) return;
    submitting.current = true;
    try {
      await form.handleSubmit(save)();
    } catch (error) {
      const code = codeToShow(error);
      form.setError(fieldOfRefusal[code] ?? 'root', { type: 'refusal', message: code });
    } finally {
      submitting.current = false;
    }
  };
  return { ...form, submit, clashing, gone, stranded };
};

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
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
};
