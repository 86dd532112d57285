import { nativeSmsModule } from '../../../modules/sms';
import type { Sms } from '../sms';

export const phoneSms: Sms = {
  isSupported: nativeSmsModule !== null,
  async setAllowedHeaders(headers) {
    await nativeSmsModule?.setAllowedHeaders(headers);
  },
  async queryInbox(query) {
    return (await nativeSmsModule?.queryInbox(query)) ?? { messages: [], nextCursor: null };
  },
};
