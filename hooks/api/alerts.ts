import { alertRoutes, type AlertSummary } from '@earlybell/domain/contract/alerts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { routeQuery } from './route-hooks';

export const useAlertSummary = (jobId: string): UseQueryResult<AlertSummary> =>
  useQuery(routeQuery(alertRoutes.summary, { params: { id: jobId } }));

export const savePushToken = (token: string): Promise<unknown> =>
  callApi(alertRoutes.savePushToken, { body: { token } });

export const dropPushToken = (): Promise<unknown> => callApi(alertRoutes.dropPushToken, {});
