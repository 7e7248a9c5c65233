import type { TestProject } from 'vitest/node';
import { pgliteTemplate } from './pgliteTemplate.ts';

export default async function setUpPglite(project: TestProject) {
  project.provide('template', (await pgliteTemplate()).archive);
}
