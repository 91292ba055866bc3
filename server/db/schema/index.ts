// In every table `personId` refers to `employees.id`. `employeeId` is always the roster's own ID.
export * from './accounts';
export * from './employees';
export * from './hours';
export * from './jobs';
export * from './messages';
export * from './preferences';
export * from './schools';
