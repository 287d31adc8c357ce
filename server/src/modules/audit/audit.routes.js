import { pageOf } from '../../shared/http/paging.js';
import { auditEntryDto, auditQuery } from './audit.dto.js';
import { listAuditEntries } from './audit.service.js';

export const auditRoutes = [
  {
    method: 'get',
    path: '/admin/audit-log',
    summary: 'List the staff writes, newest first',
    access: 'admin',
    query: auditQuery,
    response: pageOf(auditEntryDto),
    handle: (context, { query }) => listAuditEntries(context, query),
  },
];
