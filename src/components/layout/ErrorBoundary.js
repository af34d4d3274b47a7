import { Component } from 'react';
import { ErrorState } from '../kit';

class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong"
        message="Your reports and drafts are safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}

export default ErrorBoundary;
