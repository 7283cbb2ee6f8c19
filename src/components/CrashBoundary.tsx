import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface CrashBoundaryProps {
  onCrash: (error: unknown) => void;
  /** Leaves the state that crashed; the children then mount afresh. */
  onRecover?: () => void;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

function CrashScreen({ onRecover }: { onRecover: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          tone="danger"
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          text={t('common.crash.text')}
        >
          <Button label={t('common.crash.recover')} onPress={onRecover} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}

export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  private readonly handleRecover = (): void => {
    this.props.onRecover?.();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRecover={this.handleRecover} />
    ) : (
      this.props.children
    );
  }
}
