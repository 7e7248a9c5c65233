import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Makes an empty database, or a copy of another, on the PostgreSQL at that address. */
export async function createTestDatabase(serverUrl: string, template = 'template1') {
  const name = `lawn_test_${randomUUID().replaceAll('-', '')}`;
  const onServer = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };

  await onServer(`create database ${name} template ${template}`);
  return {
    name,
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => onServer(`drop database ${name} with (force)`),
  };
}
