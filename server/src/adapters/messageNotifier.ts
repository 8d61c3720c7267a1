import type { Dependencies, Notifier } from '../dependencies';
import { describeError } from '../http/sendError';
import { sendMessage } from '../sendMessage';

/** Reaches each user at the sign-in address, by e-mail or SMS. One failed delivery stops no other. */
export function createMessageNotifier({
  database,
  ...senders
}: Pick<Dependencies, 'database' | 'emailSender' | 'smsSender'>): Notifier {
  return {
    async send(userIds, title, body) {
      if (userIds.length === 0) return;
      const users = await database.selectFrom('users').select('address').where('id', 'in', userIds).execute();
      // An SMS has no subject, so the body repeats the title.
      const message = { subject: title, body: `${title}\n${body}` };
      const results = await Promise.allSettled(users.map(({ address }) => sendMessage(senders, address, message)));
      const reasons = results
        .filter((result) => result.status === 'rejected')
        .map(({ reason }) => describeError(reason).message);
      if (reasons.length > 0) {
        throw new Error(
          `${reasons.length} of ${users.length} notifications failed: ${[...new Set(reasons)].join('; ')}`,
        );
      }
    },
  };
}
