import { Store } from '../../../utils/Store';

/** Which side of the top card shows. It is a store, so that a flip does not re-render the stack. */
export class FlipStore extends Store<{ isFlipped: boolean }> {
  constructor() {
    super({ isFlipped: false });
  }

  setFlipped(isFlipped: boolean): void {
    this.setState({ isFlipped });
  }
}
