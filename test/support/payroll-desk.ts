import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { chicagoTime } from './chicago';
import type { TestServer } from './test-server';

type Day = { id: string; date: string };

export const csvRows = (text: string) =>
  Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;

/** A dispatcher, with the calls that they make to review and pay hours. */
export async function payrollDesk(server: TestServer) {
  const dispatcher = await server.addDispatcher();
  const read = async (job: Day) => (await dispatcher.get(`/dispatch/timesheets/${job.id}`)).body;
  return {
    ...dispatcher,
    read,
    /** Names the minutes as they stand, unless others are given. */
    approve: async (job: Day, minutes?: number) =>
      dispatcher.post(`/dispatch/timesheets/${job.id}/approve`, {
        minutesWorked: minutes ?? (await read(job)).timesheet.minutesWorked,
      }),
    /** Each pair is Chicago times on the job's date: "08:00-15:00", or "08:00" while open. */
    edit: (job: Day, pairs: string[], reason = 'Confirmed with the school') =>
      dispatcher.put(`/dispatch/timesheets/${job.id}/punches`, {
        reason,
        pairs: pairs.map((pair) => {
          const [start, out = null] = pair.split('-').map((time) => chicagoTime(time, job.date));
          return { in: start, out };
        }),
      }),
    exported: async (from: string, to: string, by = 'assignment') =>
      csvRows((await dispatcher.get(`/dispatch/payroll.csv?from=${from}&to=${to}&by=${by}`)).body),
    close: (endDate: string, id: string = randomUUID()) =>
      dispatcher.post('/dispatch/pay-periods', { id, endDate }),
    periodFile: async (id: string, by = 'assignment'): Promise<string> =>
      (await dispatcher.get(`/dispatch/pay-periods/${id}/payroll.csv?by=${by}`)).body,
  };
}

export type PayrollDesk = Awaited<ReturnType<typeof payrollDesk>>;
