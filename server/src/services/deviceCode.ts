/** Omits I and O, which read as digits on a printed bill. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

function formatLetters(index: number): string {
  const prefix =
    index < LETTERS.length
      ? ''
      : formatLetters(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

/** Maps a zero-based `deviceIndex` to A1 … A9, B1 … Z9, AA1 and so on. */
export function formatDeviceCode(deviceIndex: number): string {
  return `${formatLetters(Math.floor(deviceIndex / 9))}${(deviceIndex % 9) + 1}`;
}
