import {Component} from 'react';

import ErrorScreen from './ErrorScreen';

/** Replaces `children` with the error screen if they throw, and mounts them again on request. */
export default class ErrorBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = {hasError: false};
  }

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {hasError} = this.state;
    const {children} = this.props;
    return hasError ? (
      <ErrorScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      children
    );
  }
}
