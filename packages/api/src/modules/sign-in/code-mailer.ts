import { createTransport } from 'nodemailer';
import type { Settings } from '../../settings';

export const CODE_MINUTES = 10;

export abstract class CodeMailer {
  abstract send(email: string, code: string): Promise<void>;
}

const terminalMailer: CodeMailer = {
  send(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};

export function createCodeMailer({ SMTP_URL, MAIL_FROM }: Settings): CodeMailer {
  if (!SMTP_URL) return terminalMailer;
  const transport = createTransport({ url: SMTP_URL, connectionTimeout: 10_000, greetingTimeout: 10_000 });
  return {
    async send(email, code) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: '', address: email },
        subject: `${code} is your Voice Task Organizer code`,
        text: `Your sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this mail.\n`,
      });
    },
  };
}
