import { useRef, type ReactElement } from 'react';

import { Icon, type IconName } from '../content/Icon';
import { ListRow } from '../controls/ListRow';
import type { Tone } from '../theme/themes';
import { ActionTiles } from './ActionTiles';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  /** The colour of a featured action's tile. */
  tone?: Tone;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** Shown as tiles above `actions`. */
  featuredActions?: SheetAction[];
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. The chosen action runs after the sheet has closed, so that it can open system UI. */
export function ActionSheet({
  featuredActions,
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} isEdgeToEdge onClosed={runSelectedAction}>
      {featuredActions && <ActionTiles actions={featuredActions} onSelect={selectAction} />}
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          titleColor={action.isDestructive ? 'danger' : 'textPrimary'}
          subtitle={action.description}
          leading={
            <Icon
              name={action.icon}
              size={22}
              color={action.isDestructive ? 'danger' : 'textSecondary'}
            />
          }
          disabled={action.disabled}
          onPress={() => selectAction(action)}
        />
      ))}
    </Sheet>
  );
}
