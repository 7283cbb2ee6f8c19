/** Up to 4,000 code points: whole lines, else whole words, else a hard cut. */
const BLOCK = /.{1,4000}(?:\n|$)|.{1,4000}\s|.{1,4000}/gsu;

/** iOS draws nothing for a text view taller than its largest texture. */
export function splitBody(body: string): string[] {
  return (body.trim().match(BLOCK) ?? []).map(block =>
    block.replace(/\n$/, ''),
  );
}
