import { setTimeout as sleep } from 'node:timers/promises';

export interface BackendUrls {
  apiUrl: string;
  inboxUrl: string;
}

interface Email {
  id: string;
  to: { address: string }[];
  text: string;
}

const POLL_INTERVAL_MS = 200;

export function getInboxCommand(smtpUrl: string, inboxUrl: string): string {
  return `maildev --silent --ip 127.0.0.1 --smtp ${new URL(smtpUrl).port} --web-ip 127.0.0.1 --web ${new URL(inboxUrl).port}`;
}

/** Polls `read` until it resolves with a value other than undefined. A rejection counts as none. */
export async function waitForValue<Value>(
  description: string,
  timeoutMs: number,
  read: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await read().catch(() => undefined);
    if (value !== undefined) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
}

/** Returns the sign-in code that was emailed to `address`, and deletes that email. */
export async function takeSignInCode(inboxUrl: string, address: string): Promise<string> {
  const email = await waitForValue(`an email to ${address}`, 10_000, async () => {
    const emails: Email[] = await (await fetch(`${inboxUrl}/api/email`)).json();
    return emails.findLast(({ to }) => to[0].address === address);
  });
  await fetch(`${inboxUrl}/api/email/${email.id}`, { method: 'DELETE' });
  return /\b\d{6}\b/.exec(email.text)?.[0] ?? '';
}
