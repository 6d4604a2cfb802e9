/** An observable value, for state that changes outside React. `useStore` subscribes to it. */
export class Store<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected setState(changes: Partial<State>): void {
    const keys = Object.keys(changes) as (keyof State)[];
    if (keys.some(key => changes[key] !== this.state[key])) {
      this.state = { ...this.state, ...changes };
      this.listeners.forEach(listener => listener());
    }
  }
}
