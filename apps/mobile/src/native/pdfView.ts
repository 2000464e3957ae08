/** Props of a scrollable, zoomable PDF view that fills its parent. */
export interface PdfViewProps {
  uri: string;
  accessibilityLabel: string;
  /** `pageNumber` is 1-based. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}
