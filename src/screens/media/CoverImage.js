import { Image } from 'expo-image';
import { toApiUrl } from '../../lib/api/apiClient';
import { useTheme } from '../../theme';

/** The cover or poster of a media item. Decorative: its title is beside it. */
export function CoverImage({ item, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Image
      source={toApiUrl(item.artworkUrl)}
      recyclingKey={item.id}
      alt=""
      aria-hidden
      style={[{ backgroundColor: colors.border }, style]}
      {...props}
    />
  );
}
