import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed } from '../../hooks/usePalette';
import type { ArrivedPush } from '../../hooks/usePush';
import { useT } from '../../hooks/useT';
import { noticeWords } from '../../i18n/notices';
import { corner, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { springTo } from '../ui/motion';
import { Column } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';

const SHOWN_MS = 6000;

export function PushBanner({ push }: { push: ArrivedPush }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(-space.xxl));

  useEffect(() => {
    void springTo(translateY, 0);
    AccessibilityInfo.announceForAccessibility(`${push.title}. ${push.body}`);
    const timer = setTimeout(push.dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [push, translateY]);

  return (
    <View style={[styles.place, { top: insets.top + space.s }]}>
      <Animated.View
        role="status"
        aria-label={t(noticeWords.banner)}
        style={[styles.banner, { transform: [{ translateY }] }]}
      >
        <Tap onPress={push.open} style={styles.body}>
          <View style={styles.tile}>
            <Icon name={push.threadId ? 'chatbubble' : 'notifications'} tone="onLime" />
          </View>
          <Column gap="none" grow>
            <Txt kind="strong" numberOfLines={2}>
              {push.title}
            </Txt>
            <Txt kind="secondary" numberOfLines={2}>
              {push.body}
            </Txt>
          </Column>
        </Tap>
        <IconButton kind="bare" icon="close" tone="muted" label={t(noticeWords.dismiss)} onPress={push.dismiss} />
      </Animated.View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  place: { position: 'absolute', left: space.s, right: space.s, alignItems: 'center', pointerEvents: 'box-none' },
  banner: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.l,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.isDark ? palette.inset : palette.card,
    boxShadow: '0 8px 28px rgba(0,0,0,0.35)',
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m, paddingRight: 0 },
  tile: { padding: 9, borderRadius: corner.s, backgroundColor: palette.lime },
}));
