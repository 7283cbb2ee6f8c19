/** Puts `ground` first, in place of any of `grounds`, and keeps the typed rest. */
export function applyRejectGround(
  reason: string,
  ground: string,
  grounds: readonly string[],
): string {
  const previousGround = grounds.find(text => reason.startsWith(text)) ?? '';
  return `${ground} ${reason.slice(previousGround.length).trimStart()}`;
}
