// Development, tests and benchmarks make databases beside the one in DATABASE_URL, never using it.
import { config } from 'dotenv';
import pg from 'pg';
import { readDatabaseUrl } from '../../server/settings';

config({ quiet: true });

const DEFAULT_URL = 'postgres://postgres@127.0.0.1:5432/earlybell';

const baseUrl = (): string =>
  readDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_URL });

const nameOf = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

function withName(name: string): string {
  const url = new URL(baseUrl());
  url.pathname = name;
  return url.href;
}

export const databaseUrl = (suffix: string): string => withName(`${nameOf(baseUrl())}_${suffix}`);

async function administer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(withName('postgres'));
  try {
    await client.connect();
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(
  url: string,
  templateUrl?: string,
  options = '',
): Promise<void> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [
    nameOf(url),
  ]);
  if (rowCount) return;
  const template = pg.escapeIdentifier(templateUrl ? nameOf(templateUrl) : 'template0');
  await administer(
    `create database ${pg.escapeIdentifier(nameOf(url))} template ${template} encoding 'UTF8' ${options}`,
  );
}

export async function dropDatabase(url: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(nameOf(url))} with (force)`);
}

/** The addresses of the databases whose suffix starts with this. */
export async function listDatabases(suffixStart: string): Promise<string[]> {
  const { rows } = await administer(
    'select datname from pg_database where starts_with(datname, $1)',
    [nameOf(databaseUrl(suffixStart))],
  );
  return rows.map(({ datname }) => withName(datname));
}

export async function renameDatabase(url: string, newUrl: string): Promise<void> {
  const [name, newName] = [url, newUrl].map((each) => pg.escapeIdentifier(nameOf(each)));
  await administer(`alter database ${name} rename to ${newName}`);
}
