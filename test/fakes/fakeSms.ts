import { sortedIndexBy } from 'es-toolkit/compat';

import type { Sms } from '../../src/device/sms';
import { parseSenderHeader } from '../../src/features/sms/rules/senders';
import type { SmsMessage } from '../../src/model/smsMessage';
import type { StateStore } from './stateStore';

export function createFakeSms(store: StateStore, hasPermission: () => boolean) {
  const settings = store.createState('sms', { isSupported: true, allowedHeaders: [] as string[] });
  /** Oldest first. */
  const inbox = store.createState('inbox', { messages: [] as SmsMessage[] });
  let allowedHeaders = new Set(settings.get().allowedHeaders);

  const canReadMessages = () => settings.get().isSupported && hasPermission();
  const hasAllowedSender = ({ sender }: SmsMessage) =>
    allowedHeaders.has(parseSenderHeader(sender) ?? '');

  const sms: Sms = {
    get isSupported() {
      return settings.get().isSupported;
    },
    async setAllowedHeaders(headers) {
      allowedHeaders = new Set(headers);
      settings.update({ allowedHeaders: [...headers] });
    },
    async queryInbox({ since, until, cursor, limit }) {
      if (!canReadMessages()) throw new Error('queryInbox requires the READ_SMS permission');
      const { messages } = inbox.get();
      const startIndex =
        cursor === null
          ? sortedIndexBy<{ receivedAt: number }>(messages, { receivedAt: since }, 'receivedAt')
          : Number(cursor);
      const rows = messages
        .slice(startIndex, startIndex + limit)
        .filter(({ receivedAt }) => receivedAt <= until);
      return {
        messages: rows.filter(hasAllowedSender),
        nextCursor: rows.length === limit ? String(startIndex + limit) : null,
      };
    },
  };

  const controls = {
    /** False plays an iPhone. */
    setSmsSupported: (isSupported: boolean) => settings.update({ isSupported }),
    setAllowedHeaders: sms.setAllowedHeaders,
    getAllowedHeaders: () => settings.get().allowedHeaders,
    getInboxCount: () => inbox.get().messages.length,
    /** Adds messages with no broadcast, like those that arrived before the app was installed. */
    addInboxMessages(newMessages: readonly SmsMessage[]) {
      const messages = [...inbox.get().messages, ...newMessages];
      inbox.update({ messages: messages.sort((a, b) => a.receivedAt - b.receivedAt) });
    },
    clearInbox: () => inbox.update({ messages: [] }),
  };
  const shouldBroadcast = (message: SmsMessage) => canReadMessages() && hasAllowedSender(message);
  return { sms, shouldBroadcast, controls };
}
