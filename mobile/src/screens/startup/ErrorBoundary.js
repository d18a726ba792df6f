import { Component } from 'react';

import { ServicesContext } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import FailureScreen from './FailureScreen';

/** Reports a rendering error and offers to draw the app again. The store and its lock are kept. */
export default class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  state = { hasFailed: false };

  componentDidCatch(error) {
    this.context.crashReports.reportError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title={strings.auth.crashTitle}
        message={strings.auth.crashMessage}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
