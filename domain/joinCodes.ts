/** Leaves out 0, 1, I, L and O, which are misread from a poster. */
export const JOIN_CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 8;

const WHOLE_CODE = new RegExp(`^[${JOIN_CODE_LETTERS}]{${JOIN_CODE_LENGTH}}$`);

/** The token in a code as it was typed, in a link, or in a pasted message that holds a link. */
export function joinTokenIn(text: string): string | null {
  const token = (/\/join\/([\w-]+)/i.exec(text)?.[1] ?? text).replace(/[\s–-]/g, '').toUpperCase();
  return WHOLE_CODE.test(token) ? token : null;
}

/** A token in two halves, to read out or type. */
export const shortCodeOf = (token: string): string =>
  `${token.slice(0, JOIN_CODE_LENGTH / 2)}-${token.slice(JOIN_CODE_LENGTH / 2)}`;
