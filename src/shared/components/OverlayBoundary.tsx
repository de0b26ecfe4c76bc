import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';

import {ParentOverlayContext} from './useModalPresentation';

interface OverlayBoundaryProps {
  /** The id in the route's params. */
  id: string;
  children: (shownId: string) => ReactNode;
}

/**
 * Remounts a screen's content when a link changes its `id`, which fires no `blur` event.
 * Open overlays are dismissed first: unmounting nested modals leaves the outer one presented on iOS.
 */
export function OverlayBoundary({id, children}: OverlayBoundaryProps) {
  const [shownId, setShownId] = useState(id);
  const [isCovered, setIsCovered] = useState(false);
  const isCurrent = shownId === id;
  const contextValue = useMemo(
    () => ({isOpen: isCurrent, setIsCovered}),
    [isCurrent],
  );

  if (!isCurrent && !isCovered) {
    setShownId(id);
  }

  return (
    <ParentOverlayContext key={shownId} value={contextValue}>
      {children(shownId)}
    </ParentOverlayContext>
  );
}
