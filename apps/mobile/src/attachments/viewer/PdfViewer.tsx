import { createThemedStyles, radius, sizes, spacing, Text } from '@branchlight/design';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocalFile } from '../../native/files';
import { useNativeServices } from '../../native/NativeServicesProvider';

interface PdfViewerProps {
  file: LocalFile;
  onError: () => void;
}

export function PdfViewer({ file, onError }: PdfViewerProps): ReactElement {
  const styles = useStyles();
  const { PdfView } = useNativeServices();
  const { bottom } = useSafeAreaInsets();
  const [pageText, setPageText] = useState<string | null>(null);

  return (
    <View style={styles.viewer}>
      <PdfView
        uri={file.uri}
        accessibilityLabel={file.name}
        onPageChange={(pageNumber, pageCount) => setPageText(`Page ${pageNumber} of ${pageCount}`)}
        onError={onError}
      />
      {pageText !== null && (
        <View style={[styles.pageIndicator, { bottom: bottom + spacing.lg }]}>
          <Text variant="labelStrong">{pageText}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.surfaceRaised },
  pageIndicator: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
