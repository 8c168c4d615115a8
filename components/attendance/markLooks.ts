export const MARK_LOOKS = {
  present: { icon: 'checkmark', tone: 'success' },
  late: { icon: 'time-outline', tone: 'warning' },
  absent: { icon: 'close', tone: 'danger' },
  excused: { icon: 'remove', tone: 'muted' },
} as const;
