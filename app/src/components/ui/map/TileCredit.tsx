import type { MapTiles } from '@lawn/domain/types/address';
import { Linking } from 'react-native';
import { useMapText } from '../../../providers/language/translations/useMapText';
import { space } from '../../../providers/theme/tokens';
import { Note } from '../Note';

/** The line under a map: whose streets they are, or that they did not come. */
export function TileCredit({ tiles, hasFailed }: { tiles: MapTiles; hasFailed: boolean }) {
  const t = useMapText();
  const url = hasFailed ? undefined : tiles.attributionUrl;
  return (
    <Note
      align="right"
      role={url ? 'link' : undefined}
      onPress={url ? () => void Linking.openURL(url) : undefined}
      style={{ paddingHorizontal: space.md, paddingVertical: space.xs }}
    >
      {hasFailed ? t('noStreets') : tiles.attribution}
    </Note>
  );
}
