import { defineErrors } from '../../shared/errors.js';

export const deliveryAreaErrors = defineErrors({
  DELIVERY_AREA_NOT_SERVED: {
    status: 422,
    en: 'We do not deliver to this township. Choose another address.',
    my: 'ဤမြို့နယ်သို့ ပို့ဆောင်မပေးနိုင်သေးပါ။ အခြားလိပ်စာ ရွေးပါ။',
  },
});
