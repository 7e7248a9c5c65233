import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './server/src/types/tables',
  out: './server/migrations',
  casing: 'snake_case',
});
