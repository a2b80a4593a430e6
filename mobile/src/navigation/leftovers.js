import Toast from 'react-native-toast-message';
import { withdrawQuestions } from '../components/common/confirm';
import crashReportService from '../services/crashReportService';
import localAlertService from '../services/localAlertService';
import { selectAccount } from '../sync/state';
import { forgetInviteLinkOf } from '../utils/inviteLink';

/** Clears what lives outside the screens when the sign-in or workspace that it came from ends. */
export const clearLeftoversOf = (store) => {
  let last = selectAccount(store.getState());
  store.subscribe(() => {
    const [before, now] = [last, selectAccount(store.getState())];
    last = now;
    const signInEnded = before.user && before.user.id !== now.user?.id;
    if (signInEnded || before.member?.id !== now.member?.id) withdrawQuestions();
    if (!signInEnded) return;
    Toast.hide();
    localAlertService.dismissAll().catch(crashReportService.reportError);
    forgetInviteLinkOf(before);
  });
};
