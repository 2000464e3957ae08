import { mountOnFirstOpen } from '@branchlight/design';
import { memo, type ComponentType, type FunctionComponent } from 'react';

/**
 * Returns `Sheet` as a component that is not rendered before it first opens, and that ignores changes
 * to its props while `isOpen` stays false.
 */
export function skipRendersWhileClosed<Props extends { isOpen: boolean }>(
  Sheet: FunctionComponent<Props>,
): ComponentType<Props> {
  return memo(mountOnFirstOpen(Sheet), (previous, next) => !previous.isOpen && !next.isOpen);
}
