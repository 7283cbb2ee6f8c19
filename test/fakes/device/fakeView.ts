import { type ComponentType, useEffect } from 'react';

/** A native view that draws nothing and exposes its props while mounted. */
export class FakeView<Props> {
  private props: Props | null = null;

  readonly Component: ComponentType<Props>;

  constructor() {
    const setProps = (props: Props | null): void => {
      this.props = props;
    };
    this.Component = function NativeView(props: Props) {
      useEffect(() => {
        setProps(props);
        return () => setProps(null);
      }, [props]);
      return null;
    };
  }

  isMounted(): boolean {
    return this.props !== null;
  }

  getProps(): Props {
    if (!this.props) {
      throw new Error('FakeView.getProps requires a mounted view');
    }
    return this.props;
  }
}
