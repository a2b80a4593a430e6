import { useNavigation } from '@react-navigation/native';
import { fields } from '@rental-checklist/core';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { newId, saveForm } from '../../store/actions';
import PhotoSourceButtons from '../camera/PhotoSourceButtons';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import { showSuccess } from '../common/errorText';
import Fact from '../common/Fact';
import FieldFrame from '../common/FieldFrame';
import FormProblem from '../common/FormProblem';
import { useHeldSubject } from '../common/FormSubject';
import { useCheckedForm, useDiscardGuard } from '../common/forms';
import Page from '../common/Page';
import TextField from '../common/TextField';
import ToggleRow from '../common/ToggleRow';
import FormPhoto from '../photos/FormPhoto';
import { useReferencePhoto } from './useReferencePhoto';

const schema = z.object({
  title: fields.name,
  instruction: fields.instruction,
  photoRequired: z.boolean(),
  photoOnArrival: z.boolean(),
});

const BLANK = { title: '', instruction: null, photoRequired: true, photoOnArrival: false };

const saveItem = (id, changes, { photoId, unsavedId, linkedPhotoId }) => {
  const removal = linkedPhotoId && !photoId && { referencePhotoId: null };
  const fieldsToSave = { ...changes, ...removal };
  return saveForm({
    before: Object.keys(fieldsToSave).length > 0 ? [['item.save', { id, ...fieldsToSave }]] : [],
    photoIds: unsavedId ? [unsavedId] : [],
    place: { itemId: id },
  });
};

/** Empties the form for the next item, but for what has been entered since it was `submitted`. */
const startNextItem = (form, submitted) => {
  const entered = Object.entries(form.getValues()).filter(([name, now]) => now !== submitted[name]);
  form.reset(BLANK, { keepFieldsRef: true });
  for (const [name, now] of entered) {
    const saved = submitted[name];
    const typedOn = typeof saved === 'string' && now.startsWith(saved);
    form.setValue(name, typedOn ? now.slice(saved.length) : now, { shouldDirty: true });
  }
  if (entered.length === 0) form.setFocus('title');
};

const ItemSwitch = ({ control, name }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <ToggleRow
      label={t(`checklist.${name}`)}
      hint={t(`checklist.${name}Hint`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

/** Edits `item`, or adds items to the end of `room`, which is at `sortOrder`. */
const ItemForm = ({ room, item, sortOrder }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photo = useReferencePhoto(item);
  const [storing, setStoring] = useState(false);
  const addingAnother = useRef(false);
  // A quick typist adds the next item before the room has been read again.
  const lastPlace = useRef(-1);

  const save = async (values, changes) => {
    const submitted = { ...form.getValues() };
    lastPlace.current = Math.max(sortOrder, lastPlace.current + 1);
    const place = !item && { roomId: room.id, sortOrder: lastPlace.current };
    await saveItem(item?.id ?? newId(), { ...changes, ...place }, photo);
    if (addingAnother.current) {
      showSuccess(t('checklist.added', { name: values.title }));
      photo.reset();
      startNextItem(form, submitted);
    } else {
      allowLeaving();
      navigation.goBack();
    }
  };
  const form = useCheckedForm({
    schema,
    stored: item,
    defaultValues: BLANK,
    onSubmit: save,
    // A new item brings its deleted room back.
    savesWhenGone: !item,
  });
  useHeldSubject(Boolean(photo.unsavedId) || storing);
  const photoChanged = photo.photoId !== photo.linkedPhotoId;
  const allowLeaving = useDiscardGuard(
    form.formState.isDirty || photoChanged || storing,
    photo.onLeaving(form),
  );
  const submit = (another) => () => {
    addingAnother.current = another;
    return form.submit();
  };

  const footer = (
    <>
      <FormProblem form={form} />
      {!item && (
        <ActionButton
          small
          variant="outline"
          title={t('checklist.saveAndAdd')}
          disabled={storing}
          onPress={submit(true)}
        />
      )}
      <ActionButton
        title={t('common.save')}
        disabled={storing || form.stranded}
        onPress={submit(false)}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <AppText variant="section">{room.name}</AppText>
      <TextField
        control={form.control}
        name="title"
        label={t('checklist.title')}
        autoFocus={!item}
        blurOnSubmit={false}
        onSubmitEditing={storing ? undefined : submit(!item)}
      />
      <TextField
        control={form.control}
        name="instruction"
        label={t('checklist.instruction')}
        hint={t('checklist.instructionHint')}
        multiline
      />
      <ItemSwitch control={form.control} name="photoRequired" />
      <ItemSwitch control={form.control} name="photoOnArrival" />
      <FieldFrame
        label={t('checklist.reference')}
        hint={!photo.photoId && t('checklist.referenceHint')}
      >
        {photo.photoId && (
          <FormPhoto
            photoId={photo.photoId}
            label={t('checklist.reference')}
            onRemove={photo.remove}
            style={styles.photo}
          />
        )}
        <PhotoSourceButtons
          purpose="reference"
          place={{ roomId: room.id, ...(item && { itemId: item.id }) }}
          onBusy={setStoring}
          onPhoto={photo.replace}
        />
      </FieldFrame>
      {item && <Fact icon="information-circle-outline">{t('checklist.futureOnly')}</Fact>}
    </Page>
  );
};

const styles = StyleSheet.create({ photo: { width: '100%', maxWidth: 280, alignSelf: 'center' } });

export default ItemForm;
