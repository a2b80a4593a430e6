import { countUnread } from '../../queries/inbox';
import { useAccount, useLocalQuery } from '../../store/hooks';

/** This user's unread notifications in each of their workspaces, by member id. */
export const useUnreadByMember = () => {
  const memberIds = useAccount().memberships.map(({ member }) => member.id);
  return useLocalQuery(countUnread, { memberIds }).data ?? {};
};
