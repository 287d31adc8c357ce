/** Stands in for the SMS and mail gateways, and keeps what they would have sent. */
export function createOutbox(onMessage = () => {}) {
  const messages = [];

  async function addMessage(fields) {
    const message = { id: messages.length + 1, ...fields };
    messages.push(message);
    onMessage(message);
  }

  return {
    messages,
    gateways: {
      sms: { sendSms: (sms) => addMessage({ channel: 'sms', ...sms }) },
      mail: { sendMail: (mail) => addMessage({ channel: 'mail', ...mail }) },
    },
    listMessagesTo: (recipient) => messages.filter((message) => message.to === recipient),
    getLastCode(recipient) {
      const codes = this.listMessagesTo(recipient).flatMap(
        ({ text }) => text.match(/\b\d{6}\b/) ?? [],
      );
      return codes.at(-1);
    },
  };
}
