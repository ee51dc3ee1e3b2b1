import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { IconButton, RetryNotice, StackScreen, Text } from '@components/common';
import { ViewerPhoto } from './ViewerPhoto';

const MAX_SCALE = 5;

export function PhotoViewerScreen({ route }) {
  const { t } = useTranslation('photos');
  const { photoUrls, initialIndex } = route.params;
  const galleryRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [viewportSize, setViewportSize] = useState(null);
  const [failedUrls, setFailedUrls] = useState([]);
  const [retryCount, setRetryCount] = useState(0);

  function getLabel(index) {
    return t('viewer.position', { number: index + 1, total: photoUrls.length });
  }

  function handleLayout({ nativeEvent: { layout } }) {
    setViewportSize({ width: layout.width, height: layout.height });
  }

  function reloadPhotos() {
    setFailedUrls([]);
    setRetryCount(retryCount + 1);
  }

  function renderPhoto(photoUrl, index) {
    return (
      <ViewerPhoto
        photoUrl={photoUrl}
        label={getLabel(index)}
        viewportSize={viewportSize}
        hasFailed={failedUrls.includes(photoUrl)}
        onError={() => setFailedUrls(urls => [...urls, photoUrl])}
      />
    );
  }

  return (
    <StackScreen isModal title={getLabel(activeIndex)}>
      <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
        {viewportSize && (
          <Gallery
            key={retryCount}
            ref={galleryRef}
            data={photoUrls}
            renderItem={renderPhoto}
            initialIndex={activeIndex}
            maxScale={MAX_SCALE}
            tapOnEdgeToItem={false}
            onIndexChange={setActiveIndex}
          />
        )}
        {failedUrls.includes(photoUrls[activeIndex]) && (
          <View className="absolute inset-x-0 bottom-0 bg-page">
            <RetryNotice message={t('viewer.failed')} onRetry={reloadPhotos} />
          </View>
        )}
      </View>
      <ViewerFooter
        activeIndex={activeIndex}
        photoCount={photoUrls.length}
        onIndexChange={index => galleryRef.current.setIndex(index)}
      />
    </StackScreen>
  );
}

function ViewerFooter({ activeIndex, photoCount, onIndexChange }) {
  const { t } = useTranslation('photos');
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <View className="w-11">
        {activeIndex > 0 && (
          <IconButton
            icon="chevron-left"
            label={t('viewer.previous')}
            onPress={() => onIndexChange(activeIndex - 1)}
          />
        )}
      </View>
      <Text variant="caption" color="muted" className="flex-1 text-center">
        {t('viewer.hint')}
      </Text>
      <View className="w-11">
        {activeIndex < photoCount - 1 && (
          <IconButton
            icon="chevron-right"
            label={t('viewer.next')}
            onPress={() => onIndexChange(activeIndex + 1)}
          />
        )}
      </View>
    </View>
  );
}
