import { evidenceFileName, isDamaged } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../store/hooks';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import ExportStatus from '../common/ExportStatus';
import Sheet from '../common/Sheet';
import { useExport } from '../common/useExport';
import LinkSection from './LinkSection';

const FORMATS = [
  { format: 'pdf', icon: 'document-text-outline', variant: 'filled' },
  { format: 'zip', icon: 'archive-outline', variant: 'outline' },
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
  const unsent = useOutbox().waiting.some((entry) => entry.turnoverId === turnoverId);

  const share = (format) =>
    shareExport({
      path: `/turnovers/${turnoverId}/evidence.${format}`,
      query: { lang: i18n.language },
      format,
      fileName: evidenceFileName(turnover, format),
    });

  return (
    <Sheet title={t('evidence.share.title')} onClose={onClose}>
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
      <ExportStatus {...status} />
      {FORMATS.flatMap(({ format, ...look }) => [
        <ActionButton
          key={format}
          {...look}
          title={t(`evidence.share.${format}`)}
          onPress={() => share(format)}
        />,
        <AppText key={`${format} hint`} variant="meta">
          {t(`evidence.share.${format}Hint`)}
        </AppText>,
      ])}
      <LinkSection turnover={turnover} />
      <AppText variant="meta">{t('evidence.share.onePhoto')}</AppText>
    </Sheet>
  );
};

export default ShareSheet;
