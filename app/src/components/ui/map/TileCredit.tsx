import type { MapTiles } from '@lawn/domain/types/address';
import { useMapText } from '../../../providers/language/translations/useMapText';
import { space } from '../../../providers/theme/tokens';
import { Note } from '../Note';

/** The line under the web's map: whose streets they are, or that they did not come. */
export function TileCredit({ tiles, hasFailed }: { tiles: MapTiles; hasFailed: boolean }) {
  const t = useMapText();
  const { attribution, attributionUrl } = tiles;
  const credit = attributionUrl ? (
    <a href={attributionUrl} target="_blank" rel="noreferrer" style={{ color: 'inherit' }}>
      {attribution}
    </a>
  ) : (
    attribution
  );
  return (
    <Note align="right" style={{ paddingHorizontal: space.md, paddingVertical: space.xs }}>
      {hasFailed ? t('noStreets') : credit}
    </Note>
  );
}
