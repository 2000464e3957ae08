export { createThemedStyles } from './theme/createThemedStyles';
export { timings } from './theme/motion';
export { ThemeProvider, useTheme, type PreferredTheme } from './theme/ThemeProvider';
export { getBranchTone, type ColorName, type Tone } from './theme/themes';
export { opacity, radius, sizes, spacing } from './theme/tokens';
export { fonts, MAX_TITLE_FONT_SCALE, typography } from './theme/typography';

export { Badge } from './content/Badge';
export { ColorDot } from './content/ColorDot';
export { countCharacters, formatCount, formatNumber } from './content/formatting';
export { Icon, type IconName } from './content/Icon';
export { IconTile } from './content/IconTile';
export { Logo } from './content/Logo';
export { Text } from './content/Text';

export { Button } from './controls/Button';
export { Chip } from './controls/Chip';
export { GestureScrollView } from './controls/GestureScrollView';
export { IconButton } from './controls/IconButton';
export { ListRow } from './controls/ListRow';
export { PreferenceRow } from './controls/PreferenceRow';
export { SegmentedControl } from './controls/SegmentedControl';
export { Touchable } from './controls/Touchable';

export { createRequiredTextSchema } from './forms/createRequiredTextSchema';
export { FormTextField } from './forms/FormTextField';
export { SearchInput } from './forms/SearchInput';
export { TextField } from './forms/TextField';
export { TextInput } from './forms/TextInput';

export { BottomBar } from './layout/BottomBar';
export { Card } from './layout/Card';
export { CardSegment } from './layout/CardSegment';
export { Divider } from './layout/Divider';
export { LargeTitleHeader } from './layout/LargeTitleHeader';
export { RowGroup } from './layout/RowGroup';
export { Screen, ScreenBannerContext } from './layout/Screen';
export { ScreenScrollView } from './layout/ScreenScrollView';
export { SectionHeader } from './layout/SectionHeader';
export { StackHeader } from './layout/StackHeader';
export { useIsLargeText } from './layout/useIsLargeText';
export { useIsTablet } from './layout/useIsTablet';

export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { ConfirmationDialog } from './overlays/ConfirmationDialog';
export { DiscardChangesDialog } from './overlays/DiscardChangesDialog';
export { mountOnFirstOpen } from './overlays/mountOnFirstOpen';
export { Sheet } from './overlays/Sheet';
export { TextInputDialog } from './overlays/TextInputDialog';
export { showToast, ToastHost } from './overlays/ToastHost';

export { useKeyedState } from './recycling/useKeyedState';

export { Banner } from './status/Banner';
export { EmptyState } from './status/EmptyState';
export { ErrorState } from './status/ErrorState';
export { ProgressBar } from './status/ProgressBar';
export { Pulse } from './status/Pulse';
export { Skeleton } from './status/Skeleton';
export { SkeletonRows } from './status/SkeletonRows';
export { Spinner } from './status/Spinner';
export { useAnnouncement } from './status/useAnnouncement';
