import { LIMITS } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/hooks';
import { forgetInviteLink, isLinkFor, useInviteLink } from '../../utils/inviteLink';
import Banner from '../common/Banner';
import InviteCard from './InviteCard';
import InviteFinder from './InviteFinder';
import { useLinkedInvite } from './useLinkedInvite';

const PendingInvites = () => {
  const { t } = useTranslation();
  const account = useAccount();
  const { invites } = account;
  const link = useInviteLink();
  const code = isLinkFor(link, account) ? link.code : undefined;
  const { invite: linked, isDead } = useLinkedInvite(code, invites);
  const cardOf = (invite, linkCode) => (
    <InviteCard key={`${invite.member.id} ${linkCode}`} invite={invite} linkCode={linkCode} />
  );
  const warning = { tone: 'warning', actionLabel: t('common.close'), onAction: forgetInviteLink };
  return (
    <>
      {link && !code && (
        <Banner
          title={t('team.otherAccount', { email: link.email })}
          message={t('team.otherAccountDetail')}
          {...warning}
        />
      )}
      {isDead && (
        <Banner title={t('team.deadLink')} message={t('team.deadLinkDetail')} {...warning} />
      )}
      {!linked && invites.length >= LIMITS.invitesShown && <InviteFinder />}
      {[
        linked && cardOf(linked, code),
        ...invites
          .filter(({ member }) => member.id !== linked?.member.id)
          .map((invite) => cardOf(invite, linked || isDead ? undefined : code)),
      ]}
    </>
  );
};

export default PendingInvites;
