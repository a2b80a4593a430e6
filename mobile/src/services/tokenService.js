import * as Keychain from 'react-native-keychain';

const ENTRY = { service: 'rental-checklist-session' };

const tokenService = {
  /** `{account, token}` or null. Throws while the keychain is locked. */
  async read() {
    const saved = await Keychain.getGenericPassword(ENTRY);
    return saved ? { account: saved.username, token: saved.password } : null;
  },

  save: ({ account, token }) =>
    Keychain.setGenericPassword(account, token, {
      ...ENTRY,
      // Readable by the background task while the phone is locked, and left out of backups.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  clear: async () => Keychain.resetGenericPassword(ENTRY),
};

export default tokenService;
