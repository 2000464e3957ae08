import { getBranchTone, IconTile } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { Persona } from '../api/schema';

interface PersonaAvatarProps {
  persona: Pick<Persona, 'id' | 'name'>;
}

/** The persona's initial. Its colour comes from the id, so that a rename does not change it. */
export function PersonaAvatar({ persona }: PersonaAvatarProps): ReactElement {
  const [initial = ''] = Array.from(persona.name);
  const tone = getBranchTone(Number.parseInt(persona.id.slice(0, 2), 16));
  return <IconTile text={initial.toUpperCase()} tone={tone} />;
}
