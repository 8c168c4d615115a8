import type { TabEntry } from '../../components/shell/TabMenu';
import type { Role } from '../../types/basics';
import { CoachCalendarScreen } from '../coach/CoachCalendarScreen';
import { LibraryScreen } from '../coach/LibraryScreen';
import { PlayersScreen } from '../coach/PlayersScreen';
import { MessagesScreen } from '../common/MessagesScreen';
import { MoreScreen } from '../common/MoreScreen';
import { AvailabilityScreen } from '../player/AvailabilityScreen';
import { HomeScreen } from '../player/HomeScreen';
import { PlayerCalendarScreen } from '../player/PlayerCalendarScreen';
import type { Route } from './route';

/** An id is the record that is open beside the list, on a computer. */
export type TabParams = {
  Home: undefined;
  Calendar: { view?: string; date?: string; sessionId?: string } | undefined;
  Players: { playerId?: string } | undefined;
  Library: { exerciseId?: string } | undefined;
  Availability: undefined;
  Messages: { threadId?: string; messageId?: string } | undefined;
  More: undefined;
};

interface TabRoute extends TabEntry, Pick<Route, 'screen'> {
  /** Addresses that start so open above this tab. */
  holds?: string;
}

const SHARED: TabRoute[] = [
  { name: 'Messages', icon: 'chatbubbles', holds: '/messages/', screen: () => MessagesScreen },
  { name: 'More', icon: 'menu', holds: '/clubs/', screen: () => MoreScreen },
];

export const TABS: Record<Role, TabRoute[]> = {
  coach: [
    { name: 'Calendar', icon: 'calendar', screen: () => CoachCalendarScreen },
    { name: 'Players', icon: 'people', holds: '/players/', screen: () => PlayersScreen },
    { name: 'Library', icon: 'albums', holds: '/exercises/', screen: () => LibraryScreen },
    ...SHARED,
  ],
  player: [
    { name: 'Home', icon: 'home', screen: () => HomeScreen },
    { name: 'Calendar', icon: 'calendar', screen: () => PlayerCalendarScreen },
    { name: 'Availability', icon: 'time', screen: () => AvailabilityScreen },
    ...SHARED,
  ],
};
