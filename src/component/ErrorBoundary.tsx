import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { Empty } from './Notice';
import { Screen } from './Screen';

interface Props {
  onError: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen root>
        <Empty icon="alert" title="Something went wrong" text="What you wrote is still on this phone.">
          <Button label="Back to the start" onPress={() => this.setState({ failed: false })} />
        </Empty>
      </Screen>
    );
  }
}
