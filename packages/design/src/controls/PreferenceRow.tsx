import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

type PreferenceRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** An on/off setting. The whole row is the switch, for touch and for screen readers. */
export function PreferenceRow({
  value,
  onValueChange,
  ...rowProps
}: PreferenceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}
