import { useStore } from 'zustand';
import { connectionStore, isOnline } from '../services/connection';

export const useOnline = (): boolean => useStore(connectionStore, isOnline);

export const useWaitingMarkCount = (): number => useStore(connectionStore, ({ waitingMarks }) => waitingMarks);
