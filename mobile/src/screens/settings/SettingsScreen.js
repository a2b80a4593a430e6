import { can, isHost, NOTIFICATION_TYPES } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import ProfileCard from '../../components/auth/ProfileCard';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import { confirm } from '../../components/common/confirm';
import Dropdown from '../../components/common/Dropdown';
import { showError } from '../../components/common/errorText';
import LinkCard from '../../components/common/LinkCard';
import NotificationOffer from '../../components/common/NotificationOffer';
import Page from '../../components/common/Page';
import ToggleRow from '../../components/common/ToggleRow';
import LeaveWorkspace from '../../components/team/LeaveWorkspace';
import { perform, setPreferences, signOut } from '../../store/actions';
import { useAccount, useHasUnsentWork, usePreferences } from '../../store/hooks';

// Each in its own language, so that it can be found from any other.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'fr', label: 'Français' },
  { value: 'de', label: 'Deutsch' },
  { value: 'it', label: 'Italiano' },
  { value: 'pt', label: 'Português' },
];

const SettingsScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const { member, workspace } = useAccount();
  const { notify } = usePreferences();
  const hasUnsentWork = useHasUnsentWork();

  const chooseLanguage = async (language) => {
    await setPreferences({ language });
    if (member) await perform('member.savePreferences', { language });
  };
  const leave = async () => {
    const agreed =
      !hasUnsentWork ||
      (await confirm({
        title: t('settings.unsentQuestion'),
        message: t('settings.unsentDetail'),
        confirmLabel: t('settings.signOut'),
      }));
    if (agreed) await signOut();
  };
  const linkTo = (screen, icon, detail) => (
    <LinkCard
      icon={icon}
      title={t(`common.screen.${screen}`)}
      detail={detail}
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Page>
      <ProfileCard />
      {member &&
        linkTo(
          'Workspaces',
          'swap-horizontal-outline',
          `${workspace.name} · ${t(`common.role.${member.role}`)}`,
        )}
      <Card>
        <Dropdown
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={(language) => chooseLanguage(language).catch(showError)}
        />
      </Card>
      <Card>
        <AppText variant="cardTitle">{t('settings.notifications')}</AppText>
        <NotificationOffer explain />
        <AppText variant="meta">{t('settings.notificationsDetail')}</AppText>
        {NOTIFICATION_TYPES.map((type) => (
          <ToggleRow
            key={type}
            label={t(`inbox.type.${type}`)}
            value={notify[type]}
            onChange={(on) =>
              setPreferences({ notify: { ...notify, [type]: on } }).catch(showError)
            }
          />
        ))}
      </Card>
      {linkTo(
        'Outbox',
        'cloud-upload-outline',
        t(hasUnsentWork ? 'outbox.someUnsent' : 'outbox.allSent'),
      )}
      {isHost(member) && linkTo('WorkspaceEdit', 'business-outline')}
      {member && !can(member, 'own') && <LeaveWorkspace member={member} workspace={workspace} />}
      {linkTo('PasswordChange', 'lock-closed-outline')}
      {linkTo('AccountDelete', 'trash-outline')}
      <ActionButton
        variant="grey"
        icon="log-out-outline"
        title={t('settings.signOut')}
        onPress={leave}
      />
    </Page>
  );
};

export default SettingsScreen;
