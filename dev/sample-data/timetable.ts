// Which jobs the sample agency has on a date, and what becomes of each. Ana is the test login.
import {
  addDays,
  daysBetween,
  weekdayOf,
  type CalendarDate,
} from '@earlybell/domain/calendar-date';
import { substitutes, type SampleSubstitute } from './people';
import { sampleId } from './sample-id';
import { sampleSchools, type SampleSchool } from './schools';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = [1, 2, 3, 4];
export const FRIDAY = 5;
const ANA_WORKS = [MONDAY, WEDNESDAY];
const POSTED_DAYS_AHEAD = 7;

export type Mishap =
  'no_punch_out' | 'off_site' | 'forgot_punch_in' | 'no_signal' | 'cancelled' | 'unfilled';

interface Slot {
  taker: keyof typeof substitutes;
  subject: string;
  /** They take turns. */
  schools: (keyof typeof sampleSchools)[];
  /** Left out, the job stays open until its own morning. */
  takenDaysAhead?: number;
  /** On these weekdays it goes the morning after it is posted. */
  goesFast?: number[];
  weekdays?: number[];
  mishaps?: Record<number, Mishap>;
}

// prettier-ignore
const SLOTS: Slot[] = [
  { taker: 'ana', subject: 'Science', schools: ['northside', 'mapleGrove', 'lakeview'], goesFast: ANA_WORKS, weekdays: ANA_WORKS },
  // Open to Ana.
  { taker: 'devon', subject: 'Math', schools: ['lakeview', 'cedarHill', 'orchardGate'], goesFast: ANA_WORKS, mishaps: { [MONDAY]: 'no_punch_out' } },
  { taker: 'priya', subject: 'Science', schools: ['juniperPark', 'northside'], goesFast: [MONDAY], mishaps: { [TUESDAY]: 'off_site' } },
  { taker: 'grace', subject: 'Reading', schools: ['willowCreek', 'harborPoint', 'mapleGrove'], takenDaysAhead: 3, goesFast: ANA_WORKS, mishaps: { [WEDNESDAY]: 'forgot_punch_in' } },
  // Hidden from Ana: by subject, by distance, and by her hiding the school.
  { taker: 'tom', subject: 'History', schools: ['cedarHill', 'northside'], takenDaysAhead: 4, mishaps: { [THURSDAY]: 'no_signal' } },
  { taker: 'luis', subject: 'Music', schools: ['juniperPark', 'willowCreek'], takenDaysAhead: 2, weekdays: [TUESDAY, THURSDAY, FRIDAY], mishaps: { [FRIDAY]: 'cancelled' } },
  { taker: 'hannah', subject: 'English', schools: ['harborPoint', 'lakeview'], mishaps: { [TUESDAY]: 'unfilled', [THURSDAY]: 'unfilled', [FRIDAY]: 'unfilled' } },
  { taker: 'wei', subject: 'Math', schools: ['stonebridge', 'prairieView', 'westfield'], mishaps: { [MONDAY]: 'unfilled', [WEDNESDAY]: 'unfilled' } },
  { taker: 'samir', subject: 'Science', schools: ['foxRun'], weekdays: [MONDAY, WEDNESDAY] },
];

const NOTES = [
  'Check in at the main office. Lesson plans are in room 214. Park in the north lot.',
  'Bring a photo ID for your visitor badge. The seating chart is on the desk.',
  '',
  'There is a quiz in second period. The teacher next door has the copies.',
  'You have lunch duty at 11:40. A classroom aide is with you all morning.',
];

export interface SampleJob {
  id: string;
  school: SampleSchool;
  subject: string;
  grade: string;
  notes?: string;
  date: CalendarDate;
  moreDates: CalendarDate[];
  postedOn: CalendarDate;
  taker: SampleSubstitute;
  takenOn: CalendarDate;
  mishap?: Mishap;
}

const dayNumber = (date: CalendarDate): number => daysBetween('2000-01-01', date);

function oneDayJob(date: CalendarDate, slot: Slot): SampleJob {
  const turn = dayNumber(date) + SLOTS.indexOf(slot);
  const school = sampleSchools[slot.schools[turn % slot.schools.length] ?? 'lakeview'];
  const postedOn = addDays(date, -POSTED_DAYS_AHEAD);
  const goesFast = slot.goesFast?.includes(weekdayOf(date));
  return {
    id: sampleId(`${date} ${slot.taker}`),
    school,
    subject: slot.subject,
    grade: `Grade ${school.firstGrade + (weekdayOf(date) % 3)}`,
    notes: NOTES[turn % NOTES.length],
    date,
    moreDates: [],
    postedOn,
    taker: substitutes[slot.taker],
    takenOn: goesFast ? addDays(postedOn, 1) : addDays(date, -(slot.takenDaysAhead ?? 0)),
    mishap: slot.mishaps?.[weekdayOf(date)],
  };
}

// Open for over a week, so that one is always on offer.
const threeDayJob = (monday: CalendarDate): SampleJob => ({
  id: sampleId(`${monday} three days`),
  school: sampleSchools.harborPoint,
  subject: 'Math',
  grade: 'Grade 5',
  notes: 'The teacher is at a training course. Plans for all three days are in the blue binder.',
  date: monday,
  moreDates: [addDays(monday, 1), addDays(monday, 2)],
  postedOn: addDays(monday, -14),
  taker: substitutes.joan,
  takenOn: addDays(monday, -6),
});

export function jobsStarting(date: CalendarDate): SampleJob[] {
  const weekday = weekdayOf(date);
  const slots = SLOTS.filter(({ weekdays }) => weekdays?.includes(weekday) ?? weekday <= FRIDAY);
  const jobs = slots.map((slot) => oneDayJob(date, slot));
  return weekday === MONDAY ? [...jobs, threeDayJob(date)] : jobs;
}

/** Every other Thursday. */
export const isAnaAway = (date: CalendarDate): boolean =>
  weekdayOf(date) === THURSDAY && dayNumber(date) % 2 === 0;
