import { evidenceFileName, isDamaged, shortReportFileName } from '@rental-checklist/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../store/hooks';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import ExportStatus from '../common/ExportStatus';
import { guardClosing, useCheckedForm } from '../common/forms';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import { useExport } from '../common/useExport';
import LinkSection from './LinkSection';
import ShortReportFields, { SHORT_REPORT_FORM } from './ShortReportFields';

const FORMATS = [
  { format: 'pdf', icon: 'document-text-outline' },
  { format: 'zip', icon: 'archive-outline' },
];

const DamageWarning = ({ evidence: { seal, photos } }) => {
  const { t } = useTranslation();
  const leftOut = photos.some(isDamaged) && t('evidence.share.damaged');
  if (seal.state !== 'broken') return leftOut && <Banner tone="warning" title={leftOut} />;
  const message = [t('evidence.share.broken'), leftOut].filter(Boolean).join(' ');
  return <Banner tone="error" title={t('trail.seal.broken.title')} message={message} />;
};

const ShareSheet = ({ turnover, evidence, onClose }) => {
  const { t, i18n } = useTranslation();
  const [shareExport, status] = useExport();
  const turnoverId = turnover.id;
  const unsent = useOutbox().waiting.some(
    (entry) => entry.turnoverId === turnoverId && !entry.op?.startsWith('link.'),
  );

  const [asked, setAsked] = useState(null);
  const share = (name, { query, ...file }) => {
    setAsked(name);
    const path = `/turnovers/${turnoverId}/${name}`;
    return shareExport({ ...file, path, query: { ...query, lang: i18n.language } });
  };
  // The sheet scrolls, so the news of a download stands at the button that began it.
  const statusOf = (name) => asked === name && <ExportStatus {...status} />;

  const form = useCheckedForm({
    ...SHORT_REPORT_FORM,
    onSubmit: ({ rooms, ...statement }) =>
      share('claim.pdf', {
        query: { ...statement, rooms: rooms.join() },
        format: 'pdf',
        fileName: shortReportFileName(turnover),
      }),
  });
  const { dirtyFields, isSubmitted } = form.formState;
  const typed = !isSubmitted && (dirtyFields.reservation || dirtyFields.checkIn);

  return (
    <Sheet title={t('evidence.share.title')} onClose={guardClosing(typed, onClose)}>
      {!evidence.sealed && (
        <Banner
          tone="warning"
          icon="lock-open-outline"
          title={t('trail.seal.unsealed.title')}
          message={t('evidence.share.unsealed')}
        />
      )}
      <DamageWarning evidence={evidence} />
      {unsent && <Banner icon="cloud-upload-outline" title={t('evidence.share.unsent')} />}
      <Card highlighted>
        <ShortReportFields control={form.control} evidence={evidence} />
        {statusOf('claim.pdf')}
        <SubmitButton form={form} icon="share-outline" title={t('evidence.short.share')} />
        <AppText variant="meta">{t('evidence.short.hint')}</AppText>
      </Card>
      {FORMATS.map(({ format, icon }) => (
        <Fragment key={format}>
          {statusOf(`evidence.${format}`)}
          <ActionButton
            variant="outline"
            icon={icon}
            title={t(`evidence.share.${format}`)}
            onPress={() =>
              share(`evidence.${format}`, { format, fileName: evidenceFileName(turnover, format) })
            }
          />
          <AppText variant="meta">{t(`evidence.share.${format}Hint`)}</AppText>
        </Fragment>
      ))}
      <LinkSection turnover={turnover} />
      <AppText variant="meta">{t('evidence.share.onePhoto')}</AppText>
    </Sheet>
  );
};

export default ShareSheet;
