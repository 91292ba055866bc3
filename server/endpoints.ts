import { accountEndpoints } from './accounts/routes';
import { alertEndpoints } from './alerts/routes';
import { assignmentEndpoints } from './assignments/routes';
import { availabilityEndpoints } from './availability/routes';
import { deletionEndpoints } from './deletion/routes';
import { dispatchEndpoints } from './dispatch/routes';
import { importEndpoints } from './imports/routes';
import { offerEndpoints } from './offers/routes';
import { payrollEndpoints } from './payroll/routes';
import { placeEndpoints } from './places/routes';
import { preferenceEndpoints } from './preferences/routes';
import { rosterEndpoints } from './roster/routes';
import { schoolEndpoints } from './schools/routes';
import { serviceEndpoints } from './service/routes';
import { timesheetEndpoints } from './timesheets/routes';

export const endpoints = [
  ...accountEndpoints,
  ...alertEndpoints,
  ...assignmentEndpoints,
  ...availabilityEndpoints,
  ...deletionEndpoints,
  ...dispatchEndpoints,
  ...importEndpoints,
  ...offerEndpoints,
  ...payrollEndpoints,
  ...placeEndpoints,
  ...preferenceEndpoints,
  ...rosterEndpoints,
  ...schoolEndpoints,
  ...serviceEndpoints,
  ...timesheetEndpoints,
];
