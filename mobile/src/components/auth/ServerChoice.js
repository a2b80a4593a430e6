import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { setServerUrl } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { useInviteLink } from '../../utils/inviteLink';
import { hostOf, serverAddress } from '../../utils/serverAddress';
import ActionButton from '../common/ActionButton';
import Banner from '../common/Banner';
import { useCheckedForm } from '../common/forms';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';

const schema = z.object({ address: serverAddress });

const ServerSheet = ({ current, onClose }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema,
    defaultValues: { address: current ?? '' },
    async onSubmit({ address }) {
      await setServerUrl(address);
      onClose();
    },
  });
  return (
    <Sheet title={t('account.server')} onClose={onClose}>
      <TextField
        control={form.control}
        name="address"
        label={t('account.serverAddress')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

/** Which server gets the password. A link may propose another, but only a tap changes it. */
const ServerChoice = () => {
  const { t } = useTranslation();
  const { serverUrl } = useAccount();
  const proposed = serverAddress.safeParse(useInviteLink()?.server).data;
  const [editing, setEditing] = useState(false);
  return (
    <>
      {proposed && proposed !== serverUrl && (
        <Banner
          tone="warning"
          title={t('account.otherServer', { host: hostOf(proposed) })}
          message={t('account.otherServerDetail')}
          actionLabel={t('account.useServer')}
          onAction={() => setServerUrl(proposed)}
        />
      )}
      <ActionButton
        small
        variant="text"
        icon="server-outline"
        title={
          serverUrl ? t('account.serverIs', { host: hostOf(serverUrl) }) : t('account.chooseServer')
        }
        onPress={() => setEditing(true)}
      />
      {editing && <ServerSheet current={serverUrl} onClose={() => setEditing(false)} />}
    </>
  );
};

export default ServerChoice;
