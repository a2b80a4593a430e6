import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasInviteExpired } from '../../queries/team';
import { perform } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { webInviteLink } from '../../utils/inviteLink';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import { shareText } from '../common/shareText';

/** A pending invite's code and link, for the host to pass on. */
const InviteCode = ({ invitee: { id, email, inviteCode: code, inviteExpiresAt } }) => {
  const { t } = useTranslation();
  const { serverUrl, workspace } = useAccount();
  if (!code) return <Banner icon="time" title={t('team.codePending')} />;

  const link = webInviteLink(serverUrl, { code, email });
  const expired = hasInviteExpired({ inviteExpiresAt });
  const share = () => shareText(`${t('team.invitedTo', { workspace: workspace.name })}\n${link}`);
  return (
    <Card>
      <AppText>{t('team.passOn')}</AppText>
      <AppText variant="hero" role={undefined} selectable style={[layout.centred, styles.code]}>
        {code}
      </AppText>
      <AppText variant="meta" selectable style={layout.centred}>
        {link}
      </AppText>
      <AppText variant={expired ? 'error' : 'meta'} style={layout.centred}>
        {t(expired ? 'team.expired' : 'team.validUntil', { time: formatDateTime(inviteExpiresAt) })}
      </AppText>
      <ActionButton
        icon="share-outline"
        title={t('team.shareLink')}
        disabled={expired}
        onPress={share}
      />
      <ActionButton
        variant="outline"
        title={t('team.newCode')}
        onPress={() => perform('member.renewInvite', { id })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });

export default InviteCode;
