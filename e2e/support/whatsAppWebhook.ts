import {randomUUID} from 'node:crypto';

export interface WhatsAppMessage {
  name: string;
  /** E.164. */
  phone: string;
  text: string;
  sentAt?: Date;
  /** Further fields of the webhook's message, such as `referral`. */
  fields?: object;
}

export function buildWhatsAppWebhook(
  phoneNumberId: string,
  {name, phone, text, sentAt = new Date(), fields}: WhatsAppMessage,
) {
  const senderId = phone.replace('+', '');
  const value = {
    messaging_product: 'whatsapp',
    metadata: {phone_number_id: phoneNumberId},
    contacts: [{profile: {name}, wa_id: senderId}],
    messages: [
      {
        from: senderId,
        id: `wamid.${randomUUID()}`,
        timestamp: String(Math.floor(sentAt.getTime() / 1000)),
        type: 'text',
        text: {body: text},
        ...fields,
      },
    ],
  };
  return {
    object: 'whatsapp_business_account',
    entry: [{id: '1', changes: [{field: 'messages', value}]}],
  };
}
