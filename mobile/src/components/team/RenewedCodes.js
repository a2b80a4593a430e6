import { useTranslation } from 'react-i18next';
import { hasInviteExpired } from '../../queries/team';
import Banner from '../common/Banner';

/** Names those among `members` whose link has stopped working without any host asking for that. */
const RenewedCodes = ({ members }) => {
  const { t } = useTranslation();
  const renewed = members.filter((member) => member.inviteRenewedFor && !hasInviteExpired(member));
  if (renewed.length === 0) return null;
  const emails = renewed.map(({ email }) => email).join(', ');
  return (
    <Banner
      tone="warning"
      title={t('team.renewed.title')}
      message={t(`team.renewed.${renewed[0].inviteRenewedFor}`, { emails })}
    />
  );
};

export default RenewedCodes;
