import type {ReactElement} from 'react';
import {Image} from 'react-native';
import {useMediaUri} from '../../hooks/useMediaUri';

interface MediaImageProps {
  mediaKey: string | null;
  label: string;
  size: number;
  isRound?: boolean;
  /** Shown without a key, and until the file is on this phone. */
  fallback: ReactElement;
}

export function MediaImage({
  mediaKey,
  label,
  size,
  isRound,
  fallback,
}: MediaImageProps): ReactElement {
  const uri = useMediaUri(mediaKey);
  return uri ? (
    <Image
      source={{uri}}
      aria-label={label}
      resizeMethod="resize"
      style={{
        width: size,
        height: size,
        borderRadius: size / (isRound ? 2 : 3),
      }}
    />
  ) : (
    fallback
  );
}
