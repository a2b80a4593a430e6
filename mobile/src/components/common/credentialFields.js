import { LIMITS } from '@rental-checklist/core';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

export const NameField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('account.name')}
      hint={t('account.nameHint')}
      icon="person-outline"
      autoComplete="name"
      {...props}
    />
  );
};

export const EmailField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('account.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export const PasswordField = ({ isNew, ...props }) => {
  const { t } = useTranslation();
  return (
    <TextField
      secret
      name="password"
      label={t('account.password')}
      hint={isNew ? t('account.passwordHint', LIMITS) : undefined}
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
};

export const CodeField = (props) => (
  <TextField
    name="code"
    icon="key-outline"
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    {...props}
  />
);
