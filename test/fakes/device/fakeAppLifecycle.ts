import type {
  AppLifecycle,
  LifecycleState,
} from '../../../src/device/appLifecycle';
import { FakeEventSource } from './fakeEventSource';

export class FakeAppLifecycle
  extends FakeEventSource<LifecycleState>
  implements AppLifecycle
{
  private state: LifecycleState = 'active';

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.emitEvent(state);
  }
}
