import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '@/server/context';
import { HttpError } from '@/server/errors';
import type { Mail } from '@/server/mail';
import { LINK_LIFETIME_MINUTES } from '@/types/account';
import { spendAttempt } from './attempts';

/** The code is in the fragment, which browsers send to no server, log or tile provider. */
export function signInLetter(publicUrl: string, to: string, code: string): Mail {
  return {
    to,
    subject: 'Your sign-in link for Outdoor GPS',
    text: [
      'To sign in from a browser, open this link:',
      `${publicUrl}/sign-in#code=${code}`,
      '',
      'To sign in to the app on your phone, open this one, or paste either into the app:',
      `outdoorgps://sign-in#code=${code}`,
      '',
      `It works once, for ${LINK_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    ].join('\n'),
  };
}

export function invitationLetter(publicUrl: string, to: string, ownerEmail: string): Mail {
  return {
    to,
    subject: 'You are invited to an Outdoor GPS Duo plan',
    text: [
      `${ownerEmail} shares their Duo plan with you: track recording, follow mode, offline maps and sharing.`,
      '',
      'To join, choose “Email me a sign-in link” with this address, in the app or here:',
      `${publicUrl}/sign-in`,
      '',
      'If you have signed in with a link before, the plan is already yours. Your library stays private.',
    ].join('\n'),
  };
}

/** Refuses where this server has no mail, or where the address or the client has had its share. */
export async function allowLetter(context: ServerContext, request: FastifyRequest, to: string) {
  const { sendMail } = context;
  if (!sendMail) {
    throw new HttpError(503, 'mail_unavailable', 'This server is not set up to send mail.');
  }
  await spendAttempt(context, 'mailFromClient', request.ip);
  await spendAttempt(context, 'mailToAddress', to);
  return (letter: Mail) =>
    sendMail(letter).catch((error: NodeJS.ErrnoException) => {
      // A relay's message can quote the address.
      request.log.error({ code: error.code }, 'Mail was not sent');
      throw new HttpError(503, 'mail_failed', 'The mail could not be sent. Try again later.');
    });
}
