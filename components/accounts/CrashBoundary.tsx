import { Component, type ReactNode } from 'react';
import { adapters } from '../../hooks/device';
import { useT } from '../../hooks/useT';
import { crashWords as words } from '../../i18n/signIn';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { OperatorLinks } from './OperatorLinks';

function Crashed({ onRetry }: { onRetry(): void }): ReactNode {
  const t = useT();
  return (
    <Blank icon="bandage-outline" title={t(words.title)} body={t(words.body)}>
      <Button kind="lime" label={t(words.tryAgain)} onPress={onRetry} />
      <OperatorLinks pages={['supportUrl']} />
    </Blank>
  );
}

/** Records a crash, and offers to try again. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    adapters().crashes?.record(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}
