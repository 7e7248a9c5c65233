import type { PhotoKind } from '@lawn/domain/types/photo';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, useWindowDimensions, type ImageURISource } from 'react-native';
import { usePhotosText } from '../../providers/language/translations/usePhotosText';
import { makeStyles } from '../../providers/theme/makeStyles';
import { radius, space } from '../../providers/theme/tokens';
import { useLayout } from '../../providers/theme/useLayout';
import { Chip } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  kind: PhotoKind | 'attached';
  /** Undefined while it loads, and null if it could not. */
  source: ImageURISource | null | undefined;
  /** Beside the kind, on the tile. */
  badge?: ReactNode;
  /** Beneath the enlarged photo. */
  children?: ReactNode;
};

export function PhotoTile({ kind, source, badge, children }: Props) {
  const t = usePhotosText();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { isLargeText } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const [brokenSource, setBrokenSource] = useState<ImageURISource>();
  const isMissing = source === null || (source !== undefined && source === brokenSource);
  const name = t(`photo.${kind}`);
  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.tile, isLargeText && styles.alone]}
        testID={`photo-${kind}`}
      >
        <View style={styles.shape} />
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.centred]}>
          {source && (
            <Image source={source} alt="" onError={() => setBrokenSource(source)} style={styles.whole} />
          )}
          {isMissing && <Icon icon={ImageOff} tone="muted" size={28} />}
        </View>
        <View style={styles.chips}>
          <Chip label={t(`kind.${kind}`)} tone={kind === 'after' ? 'primary' : 'muted'} />
          {badge}
        </View>
      </Touchable>
      {isOpen && (
        <Dialog dismissable title={name} onClose={() => setIsOpen(false)}>
          {source && !isMissing ? (
            <Image
              source={source}
              alt={name}
              resizeMode="contain"
              style={[styles.large, { height: height * 0.55 }]}
            />
          ) : (
            <Text tone="muted">{t('notLoaded')}</Text>
          )}
          {children}
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    flexBasis: '40%',
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  alone: { flexBasis: '100%' },
  shape: { minHeight: 148 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  whole: { position: 'absolute', width: '100%', height: '100%' },
  chips: { flex: 1, justifyContent: 'space-between', gap: space.xs, padding: space.sm },
  large: { width: '100%', borderRadius: radius.card, backgroundColor: colors.sunken },
}));
