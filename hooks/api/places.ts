import { placeRoutes } from '@earlybell/domain/contract/places';
import { useRouteMutation, type RouteMutation } from './route-hooks';

export const useGeocode = (): RouteMutation<typeof placeRoutes.geocode> =>
  useRouteMutation(placeRoutes.geocode);
