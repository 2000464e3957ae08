import { IconTile, ListRow, RowGroup, type IconName, type Tone } from '@branchlight/design';
import type { ReactElement } from 'react';

export interface Fact {
  icon: IconName;
  title: string;
  subtitle: string;
}

interface FactListProps {
  facts: readonly Fact[];
  tone: Tone;
}

export function FactList({ facts, tone }: FactListProps): ReactElement {
  return (
    <RowGroup>
      {facts.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
        />
      ))}
    </RowGroup>
  );
}
