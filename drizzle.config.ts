import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  // The card stand-in creates its own tables, so that production has none.
  schema: './server/src/types/tables/!(standIn).ts',
  out: './server/migrations',
  casing: 'snake_case',
});
