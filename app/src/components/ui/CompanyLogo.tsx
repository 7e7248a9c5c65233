import type { Brand } from '@lawn/domain/types/brand';
import { Image, View } from 'react-native';
import { apiUrl } from '../../services/api';
import { Logo } from './Logo';

/** The company's logo, or the app's own until it has one. */
export function CompanyLogo({ logo, size }: { logo: Brand['logo']; size: number }) {
  if (!logo) return <Logo size={size} />;
  const width = size * Math.min(Math.max(logo.width / logo.height, 1), 2.5);
  // Logos are drawn for white paper, in the dark theme too.
  return (
    <View
      aria-hidden
      testID="company-logo"
      style={{ padding: 3, borderRadius: size / 5, backgroundColor: 'white' }}
    >
      <Image
        source={{ uri: apiUrl(logo.path) }}
        resizeMode="contain"
        style={{ width: width - 6, height: size - 6 }}
      />
    </View>
  );
}
