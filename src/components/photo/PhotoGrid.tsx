import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { LIST_CONTENT_STYLE } from '@/components/common/layout';
import { QueryContent } from '@/components/common/QueryContent';
import { usePhotos } from '@/hooks/usePhotos';

import { PhotoTile } from './PhotoTile';

type PhotoGridProps = { siteId: string; emptyState: ReactElement; onSelect(photoId: string): void };

export function PhotoGrid({ siteId, emptyState, onSelect }: PhotoGridProps) {
  const query = usePhotos(siteId);
  return (
    <QueryContent query={query}>
      {photos => (
        <FlatList
          data={photos}
          numColumns={2}
          initialNumToRender={4}
          windowSize={5}
          contentContainerStyle={LIST_CONTENT_STYLE}
          columnWrapperStyle={styles.row}
          ListEmptyComponent={emptyState}
          renderItem={({ item }) => <PhotoTile photo={item} onSelect={onSelect} />}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
