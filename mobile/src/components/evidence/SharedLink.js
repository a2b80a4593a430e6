import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { perform } from '../../store/actions';
import { useAccount, useSyncStatus } from '../../store/hooks';
import { colors, layout } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import ActionButton from '../common/ActionButton';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import { confirm } from '../common/confirm';
import { describeErrorCode } from '../common/errorText';
import Fact from '../common/Fact';
import { shareText } from '../common/shareText';

/** Only the server makes a token. `unsent` is the Outbox entry that asks for it. */
const PendingLink = ({ id, unsent }) => {
  const { t } = useTranslation();
  const { online } = useSyncStatus();
  const problem = online && unsent?.lastError && describeErrorCode(unsent.lastError);
  return (
    <Banner
      icon="time"
      title={t('evidence.link.pending')}
      message={problem || t('evidence.link.pendingDetail')}
      actionLabel={t('common.cancel')}
      onAction={() => perform('link.revoke', { id })}
    />
  );
};

/** A link that has neither expired nor been revoked. */
const SharedLink = ({ link: { id, token, expiresAt }, unsent }) => {
  const { t } = useTranslation();
  const { serverUrl } = useAccount();
  // A toast would be hidden behind the sheet.
  const [copied, setCopied] = useState(false);
  if (!token) return <PendingLink {...{ id, unsent }} />;

  const address = `${serverUrl}/shared/${token}`;
  const share = async () => setCopied((await shareText(address))?.action === 'copied');
  const revoke = async () => {
    const agreed = await confirm({
      title: t('evidence.link.revokeTitle'),
      message: t('evidence.link.revokeDetail'),
      confirmLabel: t('evidence.link.revoke'),
      danger: true,
    });
    if (agreed) await perform('link.revoke', { id });
  };
  return (
    <Card>
      <AppText variant="label" selectable>
        {address}
      </AppText>
      <Fact icon="time-outline">
        {t('evidence.link.until', { time: formatDateTime(expiresAt) })}
      </Fact>
      {copied && (
        <Fact icon="checkmark-circle" color={colors.success}>
          {t('common.copied')}
        </Fact>
      )}
      <View style={layout.wrap}>
        <ActionButton
          small
          icon="share-outline"
          title={t('evidence.link.share')}
          onPress={share}
          style={styles.share}
        />
        <ActionButton
          small
          variant="dangerText"
          title={t('evidence.link.revoke')}
          onPress={revoke}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ share: { flexGrow: 1 } });

export default SharedLink;
