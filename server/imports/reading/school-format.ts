import type { importFields } from '@earlybell/domain/contract/imports';
import { schoolIdentity } from '@earlybell/domain/contract/schools';
import type { School } from '@earlybell/domain/contract/shapes';
import { parseDegrees, parsePosition, toPosition } from '@earlybell/domain/coordinates';
import type { Position } from '@earlybell/domain/distance';
import { checkSpelling } from './check-spelling';
import { checkRow, withoutFiller, type FileFormat } from './file-format';

export interface SchoolRow extends Pick<School, 'name' | 'address'> {
  position: Position | null;
}

type Field = keyof typeof importFields.schools;

// Open-data portals write an address and its "(lat, lng)" in one cell.
const CLOSING_COORDINATES = /\([-\d., ]+,[-\d. ]+\)$/;

/** Where the school stands comes first, and where its post goes comes last. */
const addressPart = (part: string): RegExp[] => [
  new RegExp(`^(school)?(phys|physical|site|situs|loc|location|l)(street|address)?(${part})$`),
  new RegExp(
    `^(school|sch|campus|facility|facil|fac|institution|inst|building|bldg|primary|full)?(street|address|addr)?(${part})$`,
  ),
  new RegExp(`^(school)?(mail|mailing|m)(street|address)?(${part})$`),
];

const axis = (word: string, letter: string): RegExp[] => [
  new RegExp(`^(school|site|geo|gps|location)?(${word})(dd|deg|degrees|cod|wgs84|\\d*)$`),
  new RegExp(`^(point|geo|gps|coord)?${letter}(coord|coordinate)?$`),
];

const holdsDegrees = (cell: string): boolean => Boolean(parseDegrees(cell));
const holdsWords = (cell: string): boolean => /\p{Letter}/u.test(cell) && !parsePosition(cell);

function positionIn(cell: string): Position | null {
  const position = parsePosition(cell) ?? parsePosition(CLOSING_COORDINATES.exec(cell)?.[0] ?? '');
  // Two whole numbers are more likely grades.
  return position && Object.values(position).every(Number.isInteger) ? null : position;
}

/** A spreadsheet that takes a ZIP for a number turns 02128 into 2128, 2,128 or 2128.0. */
function restoreZip(cell: string): string {
  const [, zip, plusFour] = /^(\d{3,5})[- ]?(\d{4})?$/.exec(cell.replace(/,|\.0+$/g, '')) ?? [];
  return zip ? zip.padStart(5, '0') + (plusFour ? `-${plusFour}` : '') : cell;
}

function readAddress(cell: (field: Field) => string): string {
  const part = (field: Field): string =>
    withoutFiller(cell(field).replace(CLOSING_COORDINATES, ''));
  const join = (parts: string[], gap: string): string =>
    parts
      .map((text) => text.trim())
      .filter(Boolean)
      .join(gap);
  const hasNumber = part('address').startsWith(`${part('houseNumber')} `);
  const lines = `${hasNumber ? '' : part('houseNumber')} ${part('address')}\n${part('secondLine')}`;
  const street = join(lines.split(/,? ?\n/), ', ');
  const zip = restoreZip(part('zip'));
  // Some lists give the whole address, and its parts again beside it.
  if (zip && street.includes(` ${zip.slice(0, 5)}`)) return street;
  const town = join([part('city'), part('state')], ', ');
  const hasTown = street.toLowerCase().endsWith(`, ${town.toLowerCase()}`);
  return hasTown ? join([street, zip], ' ') : join([street, join([town, zip], ' ')], ', ');
}

export const schoolKey = ({ name, address }: Pick<School, 'name' | 'address'>): string =>
  `${name}\0${address}`.toLowerCase();

export const schoolFormat: FileFormat<Field, SchoolRow> = {
  columnKinds: {
    name: {
      titles: [
        /^(school|schl|sch)(name|nam|nm)$|^nameof(the)?school$/,
        // Where a map's layer has both, "School" is the building or the kind.
        /^name$/,
        /^schools?$/,
        /^(school)?(long|full|official|site|campus|facility|facil|fac|location|loc|institution|inst|org|organization|entity)(name|nam|nm|n)$/,
        /^(school|schl|sch).*(name|label)|^(short|building|bldg|common|display)(name|nm)$/,
        /^(campus|site|facility|building|institution|label|title)$/,
      ],
      holds: holdsWords,
    },
    houseNumber: { titles: [/^(street|st|house|address|addr)(number|num|nbr|no)$/] },
    address: {
      titles: [
        ...addressPart('(address|addres|addr|add|street?|streetname)(line)?1?|addressfull'),
        /^location1?$/,
        /^(address|street)(?!.*(2|3|id|type|dir|suffix|city|state|zip|num|no$))/,
      ],
      holds: holdsWords,
    },
    secondLine: { titles: [/^(street)?(address|addr|street)(line)?2$/] },
    city: {
      titles: addressPart('city|cityname|town|citytown|municipality|community|citystate(zip)?'),
    },
    state: { titles: addressPart('state|st|state(code|abbr|name)'), holds: holdsWords },
    zip: { titles: addressPart('zip5?|zip(code|cd)|(zip)?post(al)?(code?|cd)|postal') },
    lat: { titles: axis('lat|latitude', 'y'), holds: holdsDegrees },
    lng: { titles: axis('lon|lng|long|longitude', 'x'), holds: holdsDegrees },
    coordinates: {
      titles: [/coord|geo|gps|location|point|position|shape|wkt|lat.*(lon|lng)|(lon|lng).*lat/],
      holds: (cell) => positionIn(cell) !== null,
    },
  },

  lacks({ name, address, city, zip }) {
    if (name === undefined) return 'school’s name';
    return (address ?? city ?? zip) === undefined ? 'address' : undefined;
  },

  readRow(cell) {
    const { name, address } = checkRow(schoolIdentity, {
      name: cell('name'),
      address: readAddress(cell),
    });
    checkSpelling(name, address);
    const position = toPosition(cell('lat'), cell('lng')) ?? positionIn(cell('coordinates'));
    return { name, address, position };
  },

  identity: { name: 'name and address', of: schoolKey },
};
