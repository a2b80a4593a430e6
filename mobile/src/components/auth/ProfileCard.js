import { requests } from '@rental-checklist/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { renameAccount } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import AppText from '../common/AppText';
import { NameField } from '../common/credentialFields';
import { guardClosing, useCheckedForm } from '../common/forms';
import LinkCard from '../common/LinkCard';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';

const NameSheet = ({ person, onClose }) => {
  const { t } = useTranslation();
  const form = useCheckedForm({
    schema: requests.renameAccount,
    stored: person,
    async onSubmit(_, changes) {
      if (changes.displayName) await renameAccount(changes);
      onClose();
    },
  });
  return (
    <Sheet title={t('account.changeName')} onClose={guardClosing(form.formState.isDirty, onClose)}>
      <NameField control={form.control} autoFocus onSubmitEditing={form.submit} />
      <SubmitButton form={form} title={t('common.save')} />
    </Sheet>
  );
};

const ProfileCard = () => {
  const { t } = useTranslation();
  const { user, member } = useAccount();
  const [editing, setEditing] = useState(false);
  if (!user) return null;
  // A name that was changed on another device arrives with the member's row.
  const person = member ?? user;
  return (
    <>
      <LinkCard
        icon="person-circle-outline"
        title={person.displayName}
        detail={user.email}
        onPress={() => setEditing(true)}
      >
        <AppText variant="meta">{t('account.changeName')}</AppText>
      </LinkCard>
      {editing && <NameSheet person={person} onClose={() => setEditing(false)} />}
    </>
  );
};

export default ProfileCard;
