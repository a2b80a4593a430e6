import { can, isLinkLive, LIMITS } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { linksQuery } from '../../queries/links';
import { newId, perform } from '../../store/actions';
import { useAccount, useLocalQuery, useOutbox } from '../../store/hooks';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import { describeErrorCode } from '../common/errorText';
import Remark from '../common/Remark';
import SharedLink from './SharedLink';

/** Why there is no link now, if the host did not choose that. */
const LastLink = ({ link, refusal }) => {
  const { t } = useTranslation();
  if (refusal) {
    const message = describeErrorCode(refusal.lastError);
    return <Banner tone="error" title={t('evidence.link.refused')} message={message} />;
  }
  const reason = link && (link.revokedAt ? link.revokedFor : 'expired');
  return reason && <Remark icon="link-outline" text={t(`evidence.link.ended.${reason}`)} />;
};

const Links = ({ turnover: { id: turnoverId, propertyId } }) => {
  const { t } = useTranslation();
  const { data } = useLocalQuery(linksQuery, { id: turnoverId, propertyId });
  const { waiting, notSent } = useOutbox();
  if (!data) return null;
  const { links, propertyDeleted } = data;
  if (propertyDeleted) return <AppText variant="meta">{t('evidence.link.deleted')}</AppText>;

  const waitingOp = (op, link) =>
    waiting.find((entry) => entry.op === op && entry.payload.id === link.id);
  const live = links.filter((link) => isLinkLive(link, new Date().toISOString()));
  const revoking = links.some(
    (link) => waitingOp('link.revoke', link) && !waitingOp('link.create', link),
  );
  const refusal = notSent.findLast(
    (entry) => entry.op === 'link.create' && entry.turnoverId === turnoverId,
  );
  return (
    <>
      {revoking && (
        <Banner
          tone="warning"
          title={t('evidence.link.stillWorks')}
          message={t('evidence.link.stillWorksDetail')}
        />
      )}
      {live.map((link) => (
        <SharedLink key={link.id} link={link} unsent={waitingOp('link.create', link)} />
      ))}
      {live.length === 0 && (
        <>
          <LastLink link={links[0]} refusal={refusal} />
          <ActionButton
            variant="outline"
            icon="link-outline"
            title={t('evidence.link.make')}
            onPress={() => perform('link.create', { id: newId(), turnoverId })}
          />
        </>
      )}
      <AppText variant="meta">{t('evidence.link.hint', LIMITS)}</AppText>
    </>
  );
};

/** Where a host makes, passes on and revokes the link to an approved turnover's page. */
const LinkSection = ({ turnover }) => {
  const { member } = useAccount();
  return turnover.state === 'approved' && can(member, 'manage') && <Links turnover={turnover} />;
};

export default LinkSection;
