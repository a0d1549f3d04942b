import { Platform, type TextStyle } from 'react-native';

const serif = Platform.select({
  ios: 'ui-serif',
  android: 'serif',
  default: 'ui-serif, "Noto Serif", Georgia, serif',
});

export const type = {
  display: { fontFamily: serif, fontSize: 30, lineHeight: 38, fontWeight: '600' },
  title: { fontFamily: serif, fontSize: 20, lineHeight: 27, fontWeight: '600' },
  scripture: { fontFamily: serif, fontSize: 19, lineHeight: 30 },
  reflection: { fontFamily: serif, fontSize: 17, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  overline: {
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  code: { fontSize: 28, lineHeight: 38, fontWeight: '600', letterSpacing: 3, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TypeName = keyof typeof type;
