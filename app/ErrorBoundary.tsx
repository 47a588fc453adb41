import {Component, type PropsWithChildren} from 'react';
import {Recovery} from '../views/recovery/Recovery';

/** The store lives outside the boundary, and a tool saves its running scan when it unmounts. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <Recovery onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
