import type { ReactElement } from 'react';

import type { PdfViewProps } from '../../src/native/pdfView';

/** The browser's built-in PDF viewer, which reports no page changes. */
export function BrowserPdfView({ uri, accessibilityLabel }: PdfViewProps): ReactElement {
  return (
    <iframe
      src={`${uri}#toolbar=0&view=FitH`}
      title={accessibilityLabel}
      style={{ flex: 1, border: 0 }}
    />
  );
}
