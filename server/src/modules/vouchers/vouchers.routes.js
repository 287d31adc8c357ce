import { voucherBatchBody, voucherBatchDto } from './vouchers.dto.js';
import { createVoucherBatch } from './vouchers.service.js';

export const voucherRoutes = [
  {
    method: 'post',
    path: '/admin/voucher-batches',
    summary: 'Create scratch cards; only this response has their PINs',
    access: 'admin',
    body: voucherBatchBody,
    response: voucherBatchDto,
    handle: async (context, { body }) => ({ items: await createVoucherBatch(context, body) }),
  },
];
