import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on a free loopback port that keeps its messages in memory. */
export class Inbox {
  readonly refusedRecipients = new Set<string>();
  private messages: Email[] = [];
  private acknowledgementBarrier = Promise.resolve();
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(this.refusedRecipients.has(address) ? new Error(`Unknown user ${address}`) : null),
    onData: (stream, _session, callback) => {
      this.storeMessage(stream).then(() => callback(), callback);
    },
  });

  /** Returns the SMTP URL. */
  async startServer(): Promise<string> {
    await new Promise<void>(resolve => this.smtpServer.listen(0, '127.0.0.1', resolve));
    const { port } = this.smtpServer.server.address() as AddressInfo;
    return `smtp://127.0.0.1:${port}`;
  }

  stopServer(): Promise<void> {
    return new Promise(resolve => this.smtpServer.close(resolve));
  }

  /** Stores messages without acknowledging them, until the returned function is called. */
  pauseAcknowledgements(): () => void {
    let resumeAcknowledgements = () => {};
    this.acknowledgementBarrier = new Promise(resolve => {
      resumeAcknowledgements = resolve;
    });
    return resumeAcknowledgements;
  }

  clearMessages(): void {
    this.messages = [];
  }

  getLatestMessage(recipient: string): Email {
    const message = this.messages.findLast(({ to }) => to?.[0].address === recipient);
    if (message === undefined) {
      throw new Error(`No message for recipient ${recipient}`);
    }
    return message;
  }

  getLatestCode(recipient: string): string {
    const code = this.getLatestMessage(recipient).text?.match(/\b\d{6}\b/)?.[0];
    if (code === undefined) {
      throw new Error(`No code in the latest message for recipient ${recipient}`);
    }
    return code;
  }

  private async storeMessage(stream: NodeJS.ReadableStream): Promise<void> {
    this.messages.push(await PostalMime.parse(await buffer(stream)));
    await this.acknowledgementBarrier;
  }
}
