import { evidenceFileName } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../store/hooks';
import { shareEvidence } from '../../store/sharing';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import { codeToShow, describeErrorCode } from '../common/errorText';
import Sheet from '../common/Sheet';

const FORMATS = [
  { format: 'pdf', icon: 'document-text-outline', variant: 'filled' },
  { format: 'zip', icon: 'archive-outline', variant: 'outline' },
];

const ShareSheet = ({ record, onClose }) => {
  const { t, i18n } = useTranslation();
  // A toast would be hidden behind the sheet.
  const [problem, setProblem] = useState(null);
  const turnoverId = record.turnover.id;
  const unsent = useOutbox().waiting.some((entry) => entry.turnoverId === turnoverId);

  const share = async (format) => {
    setProblem(null);
    const fileName = evidenceFileName(record, format);
    try {
      await shareEvidence({ turnoverId, format, language: i18n.language, fileName });
    } catch (error) {
      setProblem(codeToShow(error));
    }
  };

  return (
    <Sheet title={t('evidence.share.title')} onClose={onClose}>
      {!record.sealed && (
        <Banner
          tone="warning"
          icon="lock-open-outline"
          title={t('trail.seal.unsealed.title')}
          message={t('evidence.share.unsealed')}
        />
      )}
      {unsent && <Banner icon="cloud-upload-outline" title={t('evidence.share.unsent')} />}
      {problem && (
        <Banner
          tone="error"
          title={t('evidence.share.failed')}
          message={describeErrorCode(problem)}
        />
      )}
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
      <AppText variant="meta">{t('evidence.share.onePhoto')}</AppText>
    </Sheet>
  );
};

export default ShareSheet;
