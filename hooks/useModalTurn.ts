import { useEffect, useState } from 'react';
import { MODALS_TAKE_TURNS, nextModalTurn, noteModalClosing } from '../services/modalTurns';

/** Whether a modal that has just been mounted may show yet. */
export function useModalTurn(): boolean {
  const [mayShow, setMayShow] = useState(!MODALS_TAKE_TURNS);
  useEffect(() => {
    void nextModalTurn().then(() => setMayShow(true));
    return noteModalClosing;
  }, []);
  return mayShow;
}
