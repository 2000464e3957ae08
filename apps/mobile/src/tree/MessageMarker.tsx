import { Icon, Pulse } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { MessageDescription } from './describeMessage';

interface MessageMarkerProps {
  description: MessageDescription;
}

export function MessageMarker({
  description: { marker, tone },
}: MessageMarkerProps): ReactElement | null {
  if (!marker) {
    return null;
  }
  const icon = <Icon name={marker.icon} size={14} color={marker.tone ?? tone} />;
  return marker.isAnimated ? <Pulse>{icon}</Pulse> : icon;
}
