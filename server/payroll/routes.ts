import { payrollRoutes } from '@earlybell/domain/contract/payroll';
import { endpoint } from '../http/endpoint';
import { closePayPeriod, previewClose } from './close-pay-period';
import { listPayPeriods } from './pay-periods';
import { exportPayPeriod, exportPayroll } from './payroll-files';

export const payrollEndpoints = [
  endpoint(payrollRoutes.export, async ({ context, query: { by, ...period } }) =>
    exportPayroll(context.db, period, by),
  ),

  endpoint(payrollRoutes.periods, ({ context, query }) => listPayPeriods(context.db, query)),

  endpoint(payrollRoutes.preview, ({ context, query }) => previewClose(context, query.endDate)),

  endpoint(payrollRoutes.close, ({ context, caller, body }) =>
    closePayPeriod(context, caller.id, body),
  ),

  endpoint(payrollRoutes.periodFile, ({ context, params, query }) =>
    exportPayPeriod(context.db, params.id, query.by),
  ),
];
