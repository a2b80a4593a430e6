import { damageReportFileName, fields } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { useOutbox } from '../../store/hooks';
import { layout } from '../../theme';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import ExportStatus from '../common/ExportStatus';
import { useCheckedForm, useDiscardGuard } from '../common/forms';
import Page from '../common/Page';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';
import { useExport } from '../common/useExport';
import BeforeSheet from './BeforeSheet';
import DamagePhoto, { NoBefore } from './DamagePhoto';

const schema = z.object({ cost: fields.statement, reservation: fields.statement });

/** An issue's photos as its damage report will show them, and what the host may add. */
const DamageReportForm = ({ issue, words, home, before, after, earlier, onChooseBefore }) => {
  const { t, i18n } = useTranslation();
  const [shareExport, status] = useExport();
  const [choosing, setChoosing] = useState(!before && earlier.length > 0);
  const { waiting } = useOutbox();
  const unsent =
    after.some(({ absence }) => absence === 'waiting') ||
    waiting.some(({ payload }) => payload?.id === issue.id);

  const form = useCheckedForm({
    schema,
    defaultValues: { cost: '', reservation: '' },
    onSubmit: (values) =>
      shareExport({
        path: `/issues/${issue.id}/claim.pdf`,
        // Always named, so that the report has the "before" that is on screen.
        query: { ...values, before: before?.id, lang: i18n.language },
        format: 'pdf',
        fileName: damageReportFileName({ ...home, ...words }),
      }),
  });
  const { control, formState } = form;
  useDiscardGuard(formState.isDirty && !formState.isSubmitted);

  const footer = (
    <>
      <ExportStatus {...status} />
      <SubmitButton
        form={form}
        icon="share-outline"
        title={t('evidence.damage.share')}
        disabled={after.length === 0}
      />
    </>
  );
  const tile = (photo) => (
    <DamagePhoto
      key={photo.id}
      isBefore={photo === before}
      title={words.title}
      {...{ photo, home }}
    />
  );
  return (
    <Page footer={footer}>
      <View>
        <AppText variant="section">{words.title}</AppText>
        <AppText variant="meta">{home.propertyName}</AppText>
      </View>
      {after.length === 0 && <Banner tone="warning" title={t('errors.issue_without_photo')} />}
      {unsent && <Banner icon="cloud-upload-outline" title={t('evidence.damage.unsent')} />}
      <View style={layout.wrap}>
        {before ? tile(before) : <NoBefore />}
        {after.slice(0, 1).map(tile)}
      </View>
      {earlier.length > 0 ? (
        <ActionButton
          variant="outline"
          icon="images-outline"
          title={t(before ? 'evidence.damage.changeBefore' : 'evidence.damage.chooseBefore')}
          onPress={() => setChoosing(true)}
        />
      ) : (
        <AppText variant="meta">{t('evidence.damage.noneEarlier')}</AppText>
      )}
      {Boolean(words.note) && <AppText>{t('trail.quoted', { text: words.note })}</AppText>}
      {words.itemNote && <AppText>{t('trail.cleanerNote', { note: words.itemNote })}</AppText>}
      <TextField
        control={control}
        name="cost"
        label={t('evidence.damage.cost')}
        hint={t('evidence.damage.costHint')}
      />
      <TextField
        control={control}
        name="reservation"
        label={t('evidence.short.reservation')}
        hint={t('evidence.short.statement')}
        autoCorrect={false}
      />
      <View style={layout.wrap}>{after.slice(1).map(tile)}</View>
      {choosing && (
        <BeforeSheet
          {...{ issue, earlier }}
          timezone={home.timezone}
          chosen={before}
          onChoose={onChooseBefore}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
};

export default DamageReportForm;
