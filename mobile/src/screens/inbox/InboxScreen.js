import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/common/ActionButton';
import AppText from '../../components/common/AppText';
import EmptyState from '../../components/common/EmptyState';
import LinkCard from '../../components/common/LinkCard';
import NotificationOffer from '../../components/common/NotificationOffer';
import Page from '../../components/common/Page';
import PagedList from '../../components/common/PagedList';
import Pill from '../../components/common/Pill';
import { useOpenNotification } from '../../components/inbox/openNotification';
import { listNotifications } from '../../queries/inbox';
import { performAll } from '../../store/actions';
import { useAccount } from '../../store/hooks';
import { usePagedQuery } from '../../store/usePagedQuery';
import { formatDateTime } from '../../utils/dates';
import { describeNotification } from '../../utils/notificationText';

const PAGE_SIZE = 40;

const ICONS = {
  turnover_submitted: 'images-outline',
  fixes_requested: 'refresh-outline',
  issue_assigned: 'alert-circle-outline',
  turnover_assigned: 'calendar-outline',
};

const NotificationRow = ({ notification }) => {
  const { t } = useTranslation();
  const open = useOpenNotification();
  const { title, body } = describeNotification(notification);
  return (
    <LinkCard
      icon={ICONS[notification.type]}
      title={title}
      highlighted={!notification.readAt}
      onPress={() => open(notification)}
    >
      <AppText>{body}</AppText>
      <AppText variant="meta">{formatDateTime(notification.createdAt)}</AppText>
      {!notification.readAt && <Pill tone="blue" label={t('inbox.unread')} />}
    </LinkCard>
  );
};

const readAll = (unread) => performAll(unread.map(({ id }) => ['notification.read', { id }]));

const InboxScreen = () => {
  const { t } = useTranslation();
  const { member } = useAccount();
  const query = usePagedQuery(listNotifications, { memberId: member?.id }, PAGE_SIZE);
  const unread = query.data?.unread ?? [];
  const footer = unread.length > 0 && (
    <ActionButton variant="outline" title={t('inbox.readAll')} onPress={() => readAll(unread)} />
  );
  return (
    <Page scroll={false} footer={footer}>
      <PagedList
        query={query}
        header={<NotificationOffer />}
        renderItem={({ item }) => <NotificationRow notification={item} />}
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
