import { useEffect, useState } from 'react';
import { findInvite } from '../../store/actions';

/** What the server says of a link's code: `{invite}`, `{isDead}`, or nothing while it cannot say. */
export const useLinkedInvite = (code, invites) => {
  const [answer, setAnswer] = useState({});
  const { invite, refusal } = answer.code === code ? answer : {};
  const isWrong = refusal === 'invite_code_wrong';

  // Asked again when the invites change, since this one may be revoked while it is shown.
  useEffect(() => {
    if (!code || isWrong) return undefined;
    let isLatest = true;
    findInvite({ code }).then(
      (found) => isLatest && setAnswer({ code, invite: found }),
      (error) => isLatest && setAnswer({ code, refusal: error.code }),
    );
    return () => {
      isLatest = false;
    };
  }, [code, invites, isWrong]);

  return { invite, isDead: isWrong || (refusal === 'server_outdated' && invites.length === 0) };
};
