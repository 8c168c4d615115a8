import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { heldLinkStore, releaseHeldLink } from '../services/heldLink';

/** Opens a link or a tapped notification, once, when the navigator is ready. */
export function useHeldLink(): void {
  const linkTo = useLinkTo();
  const path = useStore(heldLinkStore, (held) => held.path);
  useEffect(() => {
    if (!path) return;
    releaseHeldLink();
    linkTo(path);
  }, [path, linkTo]);
}
