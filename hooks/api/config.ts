import { serviceRoutes, type Config } from '@earlybell/domain/contract/service';
import { MS_PER_MINUTE } from '@earlybell/domain/instant';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { routeQuery } from './route-hooks';

export const useConfig = (): UseQueryResult<Config> =>
  useQuery({ ...routeQuery(serviceRoutes.config, {}), staleTime: 10 * MS_PER_MINUTE });
