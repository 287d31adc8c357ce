export default {
  jobs: { sendSms: (context, message) => context.gateways.sms.sendSms(message) },
};
