import { Store } from '../../../utils/Store';

const INITIAL_STATE = { isFlipped: false, hasFlipped: false };

/** Which side of the top card shows. It is a store, so that a flip does not re-render the stack. */
export class FlipStore extends Store<typeof INITIAL_STATE> {
  constructor() {
    super(INITIAL_STATE);
  }

  flipCard(): void {
    this.setState({ isFlipped: !this.getState().isFlipped, hasFlipped: true });
  }

  resetCard(): void {
    this.setState(INITIAL_STATE);
  }
}
