/** Collects source errors, so that one run reports all of them. */
export class ErrorCollector {
  private readonly messages: string[] = [];

  addError(location: string, message: string): void {
    this.messages.push(`${location}: ${message}`);
  }

  /** Returns the result of `operation`, or records its error at `location` and returns null. */
  captureError<Result>(location: string, operation: () => Result): Result | null {
    try {
      return operation();
    } catch (error) {
      this.addError(location, error instanceof Error ? error.message : String(error));
      return null;
    }
  }

  throwIfAny(): void {
    if (this.messages.length > 0) {
      throw new Error(this.messages.join('\n'));
    }
  }
}
