import { expect, test } from 'vitest';
import { csv, xlsx } from '../../../test/support/spreadsheets';
import { placeSchools } from '../place-schools';
import { readFile } from './read-file';
import { schoolFormat } from './school-format';

const read = (file: Buffer) => placeSchools(readFile(schoolFormat, file));
const schoolsIn = async (file: Buffer) => (await read(file)).good.map(({ item }) => item);

const ADDRESS = '12 Harbor St, Boston, MA 02128';
const HARBOR = { name: 'Harbor School', address: ADDRESS, timeZone: 'America/New_York' };
const rounded = (v: number) => ({ t: 'n', v, z: '0.0' });

test.each(
  Object.entries({
    'the address in one column': csv(
      'name,address,lat,lng',
      `Harbor School,"${ADDRESS}",42.3888,-71.0041`,
    ),
    'the address in several, and a ZIP without its zero': csv(
      'School,Street No,Street Name,City,ST,Zip,Y,X',
      'Harbor School,12,Harbor St,Boston,MA,2128,42.3888,-71.0041',
    ),
    'the address both whole and in parts': csv(
      'Name,Full Address,City,ZIP,Lat,Long',
      `Harbor School,"${ADDRESS}",Boston,02128,42.3888,-71.0041`,
    ),
    'a mailing address first': csv(
      'Name,Mail Address,Mail Zip,phys_addr,phys_city,State,phys_zip,Lat,Lon',
      'Harbor School,PO Box 9,02201,12 Harbor St,Boston,MA,02128,42.3888,-71.0041',
    ),
    'many names': csv(
      'District Name,BLDG_NAME,Principal Name,SCH_NAME,Email Address,Sch_Addr,Lat,Lon',
      `Metro,Annex,Kim Lee,Harbor School,a@example.org,"${ADDRESS}",42.3888,-71.0041`,
    ),
    'a number under "School"': csv(
      'School,Site Name,Address,Lat,Lon',
      `4061,Harbor School,"${ADDRESS}",42.3888,-71.0041`,
    ),
    'a building under "School"': csv(
      'SCHOOL,NAME,ADDRESS,Y,X',
      `OLD PIER BLDG,Harbor School,"${ADDRESS}",42.3888,-71.0041`,
    ),
    'shortened titles': csv(
      'FACIL_NAME,MSTREE,LSTREE,FACIL_CITY,LSTATE,POSTAL_COD,LATCOD,LONCOD',
      'Harbor School,PO Box 9,12 Harbor St,Boston,MA,02128,42.3888,-71.0041',
    ),
    'an address title with an ending of its own': csv(
      'NAME,ADDRESS_TYPE,ADDRESS_AB,CITY,STATE,ZIP,LAT,LON',
      'Harbor School,Main,12 Harbor St,Boston,MA,02128,42.3888,-71.0041',
    ),
    'a source after each title, and marks for no value': csv(
      'School Name,Location Address 1 [School] 2024-25,Address 2 [School] 2024-25,ZIP,Latitude [School] 2024-25,Longitude [School] 2024-25',
      `Harbor School,"${ADDRESS}",†,No Data,42.3888,-71.0041`,
    ),
    'the house number twice': csv(
      'Name,Street Number,Address,Lat,Lon',
      `Harbor School,12,"${ADDRESS}",42.3888,-71.0041`,
    ),
    'a header of two rows': csv(
      'School,Address,,,,Position,',
      ',Street,City,State,ZIP,Lat,Lon',
      'Harbor School,12 Harbor St,Boston,MA,02128,42.3888,-71.0041',
    ),
    'projected X and Y beside degrees': csv(
      'X,Y,Name,Address,POINT_X,POINT_Y',
      `790128.15,2967094.37,Harbor School,"${ADDRESS}",-71.0041,42.3888`,
    ),
    'well-known text': csv(
      'the_geom,Name,Address,Grades',
      `POINT (-71.0041 42.3888),Harbor School,"${ADDRESS}","9, 10"`,
    ),
    'both coordinates in one cell': csv(
      'Name,Address,GPS Location',
      `Harbor School,"${ADDRESS}","(42.3888, -71.0041)"`,
    ),
    'the address and coordinates in one cell': csv(
      'Name,Location 1',
      'Harbor School,"12 Harbor St\nBoston, MA 02128\n(42.3888, -71.0041)"',
    ),
    'decimal commas': csv(
      'Name;Address;Latitude;Longitude',
      `Harbor School;${ADDRESS};42,3888;-71,0041`,
    ),
    'swapped coordinates': csv(
      'Name;Address;Latitude;Longitude',
      `Harbor School;${ADDRESS};-71.0041;42.3888`,
    ),
    'a longitude without its sign': csv(
      'Name;Address;Latitude;Longitude',
      `Harbor School;${ADDRESS};42.3888;71.0041`,
    ),
    'coordinates that a workbook shows rounded': xlsx({
      Schools: [
        ['Name', 'Address', 'Lat', 'Lng'],
        ['Harbor School', ADDRESS, rounded(42.3888), rounded(-71.0041)],
      ],
    }),
  }),
)('a list with %s gives the same school', async (_, file) => {
  expect(await schoolsIn(file)).toEqual([
    { ...HARBOR, lat: 42.3888, lng: -71.0041, approximate: false },
  ]);
});

test.each(['2967094.37,790128.15', '0,0', '42.3888,', '95.2,-71.0041'])(
  '%s is not taken for coordinates, and the ZIP serves',
  async (numbers) => {
    expect(
      await schoolsIn(
        csv('Name,Address,Latitude,Longitude', `Harbor School,"${ADDRESS}",${numbers}`),
      ),
    ).toMatchObject([{ ...HARBOR, lat: expect.closeTo(42.37, 1), approximate: true }]);
  },
);

test('a school that is repeated or cannot be placed is a problem, and a namesake is not', async () => {
  const { good, problems } = await read(
    csv(
      'Name;Address',
      'Otis;9 Elm St, 60201',
      'Otis;02128',
      'OTIS;9 ELM ST, 60201',
      'Adams;By the lake',
      'Shaw;9 Elm St, Evanston, IL 90201',
      'Hill;9 Elm St, Mt Lebanon, PA 15228',
    ),
  );
  expect(good.map(({ row }) => row)).toEqual([2, 3, 7]);
  expect(problems).toEqual([
    { row: 4, message: 'It repeats the name and address of row 2.' },
    { row: 5, message: expect.stringContaining('Add its ZIP code') },
    { row: 6, message: expect.stringContaining('CA 90201, far from Evanston, IL') },
  ]);
});
