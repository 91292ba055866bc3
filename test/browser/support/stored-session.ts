import { employee, type Employee } from '@earlybell/domain/contract/shapes';

/** What the app keeps in a browser once someone has signed in. */
export const storedSession = (origin: string, account: Employee & { token: string }) => ({
  origin,
  localStorage: [
    { name: 'earlybell.token', value: account.token },
    { name: 'earlybell.employee', value: JSON.stringify(employee.parse(account)) },
  ],
});
