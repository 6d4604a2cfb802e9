interface RedactedError {
  type: string;
  code?: unknown;
  stackFrames?: string[];
}

/** Omits the message and details, in which PostgreSQL and SMTP servers quote rows and addresses. */
export function redactError(error: unknown): RedactedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stackFrames: stackLines.filter(line => line.startsWith('    at ')).map(line => line.trim()),
  };
}
