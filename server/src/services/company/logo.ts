import type { Brand } from '@lawn/domain/types/brand';
import type { Company } from '@lawn/domain/types/company';
import { hash } from 'node:crypto';
import type { Letterhead } from '../../components/emails/renderEmail.ts';
import type { Caller } from '../../types/caller.ts';
import type { Queryable } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { logo } from '../../types/tables/companySettings.ts';
import { audit } from '../audit/audit.ts';
import { prepared } from '../sql/prepared.ts';
import { readCompany } from './readCompany.ts';

const selectLogoSize = prepared('select_logo_size', (db) =>
  db.select({ version: logo.version, width: logo.width, height: logo.height }).from(logo),
);

export async function readBrand(db: Queryable, company?: Company): Promise<Brand> {
  const { name, phone } = company ?? (await readCompany(db));
  const [saved] = await selectLogoSize(db);
  if (!saved) return { name, phone, logo: null };
  const { version, ...size } = saved;
  return { name, phone, logo: { ...size, path: `/brand/logo?version=${version}` } };
}

/** The top and foot of an email. Mail programs fetch the logo from this server. */
export async function readLetterhead({ db, settings }: Deps, company?: Company): Promise<Letterhead> {
  const brand = await readBrand(db, company);
  return {
    ...brand,
    logo: brand.logo && { ...brand.logo, url: `${settings.publicUrl}/api${brand.logo.path}` },
  };
}

export async function readLogo(db: Queryable) {
  const [saved] = await db.select().from(logo);
  return saved && { ...saved, png: Buffer.from(saved.png) };
}

type Picture = { png: Buffer; width: number; height: number };

/** Null removes the logo. */
export const setLogo = ({ db, clock }: Deps, caller: Caller, picture: Picture | null) =>
  db.transaction(async (tx) => {
    const row = picture && { ...picture, version: hash('sha256', picture.png).slice(0, 16) };
    if (row) await tx.insert(logo).values(row).onConflictDoUpdate({ target: logo.only, set: row });
    else await tx.delete(logo);
    await audit(tx, caller, clock.now(), { action: 'logo_changed' });
    return readBrand(tx);
  });
