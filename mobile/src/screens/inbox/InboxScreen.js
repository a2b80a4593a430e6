import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import EmptyState from '../../components/common/EmptyState';
import NotificationOffer from '../../components/common/NotificationOffer';
import Page from '../../components/common/Page';
import PagedList from '../../components/common/PagedList';
import NotificationRow from '../../components/inbox/NotificationRow';
import { markRead } from '../../components/inbox/openNotification';
import { listNotifications } from '../../queries/inbox';
import { useAccount, useSyncStatus } from '../../store/hooks';
import { usePagedQuery } from '../../store/usePagedQuery';

const PAGE_SIZE = 40;

const InboxScreen = () => {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const memberIds = memberships.map(({ member }) => member.id);
  const { historyLoaded } = useSyncStatus();
  const query = usePagedQuery(listNotifications, { memberIds }, PAGE_SIZE, { historyLoaded });
  const workspaceNameOf = ({ workspaceId }) =>
    memberships.length > 1 &&
    memberships.find(({ workspace }) => workspace.id === workspaceId)?.workspace.name;

  const unread = query.data?.unread ?? [];
  const footer = unread.length > 0 && (
    <ActionButton variant="outline" title={t('inbox.readAll')} onPress={() => markRead(unread)} />
  );
  return (
    <Page scroll={false} footer={footer}>
      <PagedList
        query={query}
        header={<NotificationOffer />}
        renderItem={({ item }) => (
          <NotificationRow notification={item} workspaceName={workspaceNameOf(item)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.empty')}
            message={t('inbox.emptyDetail')}
          />
        }
      />
    </Page>
  );
};

export default InboxScreen;
