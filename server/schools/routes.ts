import { schoolRoutes } from '@earlybell/domain/contract/schools';
import { endpoint } from '../http/endpoint';
import { listSchools } from './list-schools';
import { addSchool, changeSchool } from './save-school';

export const schoolEndpoints = [
  endpoint(schoolRoutes.list, ({ context, query }) => listSchools(context, query)),
  endpoint(schoolRoutes.add, ({ context, body }) => addSchool(context, body)),
  endpoint(schoolRoutes.change, ({ context, params, body }) =>
    changeSchool(context, params.id, body),
  ),
];
