import { useTranslation } from 'react-i18next';
import { listDepartures } from '../../queries/team';
import { dismissDeparture } from '../../store/actions';
import { useLocalQuery } from '../../store/hooks';
import Banner from '../common/Banner';

/** Why a workspace has gone, until the user has read it. */
const Departures = () => {
  const { t } = useTranslation();
  const { data: departures = [] } = useLocalQuery(listDepartures);
  return departures.map(({ id, name, reason }) => (
    <Banner
      key={id}
      tone="warning"
      title={t('team.departed.title', { workspace: name })}
      message={t(`team.departed.${reason}`)}
      actionLabel={t('common.close')}
      onAction={() => dismissDeparture(id)}
    />
  ));
};

export default Departures;
