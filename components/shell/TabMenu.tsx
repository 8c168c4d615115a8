import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { useUnreadMessageCount } from '../../hooks/useUnreadMessageCount';
import { tabNames } from '../../i18n/common';
import { corner, size, space } from '../../theme/tokens';
import { Count } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

export type TabName = keyof typeof tabNames;

export interface TabEntry {
  name: TabName;
  icon: 'home' | 'calendar' | 'people' | 'albums' | 'time' | 'chatbubbles' | 'menu';
}

/** The tab bar of a phone, or the sidebar of a computer. */
export function TabMenu({
  tabs,
  current,
  sidebar,
}: {
  tabs: TabEntry[];
  current?: string;
  sidebar?: boolean;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const unread = useUnreadMessageCount();

  const items = tabs.map(({ name, icon }) => {
    const selected = name === current;
    const tone = selected ? 'accent' : 'muted';
    const count = name === 'Messages' ? unread : 0;
    const label = t(tabNames[name]);
    return (
      <Tap
        key={name}
        role="tab"
        aria-selected={selected}
        aria-label={count > 0 ? `${label}, ${count}` : label}
        onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
        style={sidebar ? [styles.sideItem, selected && styles.sideItemOn] : styles.barItem}
      >
        <Icon name={selected ? icon : `${icon}-outline`} size={23} tone={tone} />
        <Txt
          kind="section"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={!sidebar && styles.barLabel}
        >
          {label}
        </Txt>
        <Count value={count} style={sidebar ? styles.sideCount : styles.barCount} />
      </Tap>
    );
  });

  if (!sidebar)
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items}
      </View>
    );
  return (
    <View role="navigation" style={[styles.side, { paddingTop: insets.top }]}>
      <Txt kind="display" tone="accent" style={styles.brand}>
        Canasto
      </Txt>
      <View role="tablist" style={styles.sideItems}>
        {items}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.card },
  barItem: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
  barLabel: { fontSize: 11 },
  barCount: { position: 'absolute', top: space.xs, left: '54%' },
  side: { width: size.sidebar, borderRightWidth: 1, borderRightColor: palette.border, backgroundColor: palette.raised },
  brand: { padding: space.xl, fontSize: 28 },
  sideItems: { gap: space.xs, paddingHorizontal: space.m },
  sideItem: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: corner.m,
  },
  sideItemOn: { backgroundColor: palette.chosen },
  sideCount: { marginLeft: 'auto' },
}));
