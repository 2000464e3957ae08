import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdfView';

export function DevicePdfView({
  uri,
  accessibilityLabel,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View style={styles.fill} aria-label={accessibilityLabel}>
      <Pdf
        source={{ uri }}
        style={styles.fill}
        trustAllCerts={false}
        onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
        onPageChanged={onPageChange}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: 'transparent' },
});
