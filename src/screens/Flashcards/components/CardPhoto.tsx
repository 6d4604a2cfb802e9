import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useMediaUri } from '../../../modules/media/useMediaUri';
import { radii } from '../../../theme';
import { MediaUnavailable } from './MediaUnavailable';

interface CardPhotoProps {
  fileName: string;
  /** Crops the photo to a fixed shape. Without it, the photo keeps its own. */
  aspectRatio?: number;
}

/** A taller photo is letterboxed, so that it leaves room for the card's text. */
const MIN_ASPECT_RATIO = 0.85;

export function CardPhoto({ fileName, aspectRatio }: CardPhotoProps) {
  const uri = useMediaUri(fileName);
  const [naturalRatio, setNaturalRatio] = useState(4 / 3);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setNaturalRatio(width / height),
        () => setFailedUri(uri),
      );
    }
  }, [uri]);

  return (
    <View style={{ aspectRatio: aspectRatio ?? Math.max(naturalRatio, MIN_ASPECT_RATIO) }}>
      {uri === null || uri === failedUri ? (
        <MediaUnavailable icon="imageOff" />
      ) : (
        uri && (
          <Image
            accessible
            aria-label="Card photo"
            source={{ uri }}
            resizeMode={aspectRatio ? 'cover' : 'contain'}
            style={styles.photo}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, borderRadius: radii.input } });
