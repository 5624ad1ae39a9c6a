import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { EmptyState } from '@/components/ui/States';
import { t } from '@/lib/i18n';
import { space } from '@/lib/theme';

/** Enough to read the small print of an A4 page on a phone. */
const ZOOM = 3;

interface ImageViewerProps {
  title: string;
  uri: string;
  onClose: () => void;
}

export function ImageViewer({ title, uri, onClose }: ImageViewerProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspect, setAspect] = useState(1);
  const [zoomed, setZoomed] = useState(false);
  const [failed, setFailed] = useState(false);
  const width = Math.min(frame.width, frame.height * aspect) * (zoomed ? ZOOM : 1);

  const zoomButton = (
    <Button
      kind="secondary"
      icon={zoomed ? 'contract' : 'expand'}
      label={t(zoomed ? 'media.zoomOut' : 'media.zoomIn')}
      onPress={() => setZoomed(!zoomed)}
    />
  );

  return (
    <Sheet tall title={title} onClose={onClose} footer={!failed && zoomButton}>
      {failed ? (
        <EmptyState icon="image" hue="grey" title={t('media.cannotShow')} />
      ) : (
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <ScrollView contentContainerStyle={styles.centred}>
            <ScrollView horizontal tabIndex={0} style={styles.strip} contentContainerStyle={styles.centred}>
              <Image
                source={uri}
                accessibilityLabel={title}
                cachePolicy="memory"
                contentFit="contain"
                allowDownscaling={false}
                onLoad={({ source }) => setAspect(source.width / source.height)}
                onError={() => setFailed(true)}
                style={{ width, height: width / aspect }}
              />
            </ScrollView>
          </ScrollView>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginBottom: space.md },
  centred: { flexGrow: 1, justifyContent: 'center' },
  strip: { flexGrow: 0 },
});
