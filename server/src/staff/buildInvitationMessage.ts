import { INVITATION_LIFETIME_DAYS, type Language } from '@lintel/domain';

import type { Message } from '../sendMessage';

export function buildInvitationMessage(language: Language, inviterName: string, organisationName: string): Message {
  const messages: Record<Language, Message> = {
    en: {
      subject: `Join ${organisationName} on Lintel`,
      body: `${inviterName} has invited you to join ${organisationName} on Lintel. To accept, open the Lintel app within ${INVITATION_LIFETIME_DAYS} days and sign in with the address or number that received this message.`,
    },
    zh: {
      subject: `邀请您在门楣加入${organisationName}`,
      body: `【门楣】${inviterName}邀请您加入“${organisationName}”。请在 ${INVITATION_LIFETIME_DAYS} 天内打开门楣，用收到本消息的手机号或邮箱登录并接受邀请。`,
    },
  };
  return messages[language];
}
