import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

/** Each step of a delivery, so that a stuck relay is reported within the app's own deadline. */
const SMTP_TIMEOUT_MS = 10_000;

export function createMailSender({
  smtpUrl,
  mailFrom,
  publicUrl,
  demo,
}: Settings): SendMail | null {
  if (!smtpUrl) return demo ? printMail : null;
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const domain = publicUrl ? new URL(publicUrl).hostname : 'localhost';
  const from = mailFrom ?? `Outdoor GPS <no-reply@${domain}>`;
  return async (mail) => {
    await transport.sendMail({ from, ...mail });
  };
}

async function printMail({ to, subject, text }: Mail): Promise<void> {
  console.log(`\n--- Mail to ${to}: ${subject} ---\n${text}\n---\n`);
}
