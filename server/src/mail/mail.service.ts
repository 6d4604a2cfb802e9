import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import { type Environment, InjectEnvironment } from '../config/environment.config.js';
import { ApiException } from '../errors/api.exception.js';
import { redactError } from '../logging/redaction.util.js';

// Below the app's 15 s request timeout, so that the app receives `mail_unavailable`.
const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

@Injectable()
export class MailService implements OnApplicationShutdown {
  private readonly logger = new Logger(MailService.name);
  private readonly transporter: Transporter;

  constructor(@InjectEnvironment() environment: Environment) {
    this.transporter = createTransport(
      {
        url: environment.SMTP_URL,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: environment.MAIL_FROM },
    );
  }

  async sendMail(recipient: string, content: MailContent): Promise<void> {
    try {
      await this.transporter.sendMail({ to: recipient, ...content });
    } catch (error) {
      this.logger.error({ error: redactError(error) }, 'SMTP delivery failed');
      throw new ApiException('mail_unavailable', 'The SMTP server did not accept the message');
    }
  }

  onApplicationShutdown(): void {
    this.transporter.close();
  }
}
