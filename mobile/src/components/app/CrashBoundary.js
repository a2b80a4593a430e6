import { t } from 'i18next';
import { Component } from 'react';
import crashReportService from '../../services/crashReportService';
import ActionButton from '../common/ActionButton';
import FullPageNotice from './FullPageNotice';

/** A screen that throws does not take the app down, so uploads carry on behind it. */
class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error) {
    crashReportService.reportError(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <FullPageNotice
        icon="alert-circle-outline"
        title={t('account.crashed')}
        message={t('account.workIsSafe')}
      >
        <ActionButton title={t('common.retry')} onPress={() => this.setState({ crashed: false })} />
      </FullPageNotice>
    );
  }
}

export default CrashBoundary;
