import { schools } from '../db/schema';

/** Selects a `School`. */
export const schoolColumns = {
  id: schools.id,
  name: schools.name,
  address: schools.address,
  lat: schools.lat,
  lng: schools.lng,
  timeZone: schools.timeZone,
  approximate: schools.approximate,
};

/** Selects a `DispatchSchool`. */
export const dispatchSchoolColumns = { ...schoolColumns, retired: schools.retired };
