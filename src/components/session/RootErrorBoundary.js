// Catches a render error, which would otherwise close the app. An open form saves its draft as it
// unmounts. React supports error boundaries only as classes.
import { Component } from 'react';
import { RenderErrorView } from './RenderErrorView';

export class RootErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RenderErrorView onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
