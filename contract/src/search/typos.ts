import { collapseDigraphs } from './folding';
import type { WordForm } from './wordForm';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/**
 * Whether at most `maxEdits` insertions, deletions, substitutions or
 * transpositions turn `typed` into `target`, or with `isPrefix` into its start.
 */
export function isWithinEditDistance(
  typed: string,
  target: string,
  maxEdits: number,
  isPrefix: boolean,
): boolean {
  const surplus = typed.length - target.length;
  if (surplus > maxEdits || (!isPrefix && -surplus > maxEdits)) {
    return false;
  }
  if (isPrefix ? target.startsWith(typed) : target === typed) {
    return true;
  }
  if (maxEdits === 0) {
    return false;
  }
  let index = 0;
  while (typed[index] === target[index]) {
    index++;
  }
  const matchesAfter = (typedCount: number, targetCount: number): boolean =>
    isWithinEditDistance(
      typed.slice(index + typedCount),
      target.slice(index + targetCount),
      maxEdits - 1,
      isPrefix,
    );
  const isTransposed =
    typed[index] === target[index + 1] && typed[index + 1] === target[index];
  return (
    matchesAfter(1, 1) ||
    matchesAfter(1, 0) ||
    matchesAfter(0, 1) ||
    (isTransposed && matchesAfter(2, 2))
  );
}

function listSingleEdits(text: string, maxIndex: number): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= Math.min(text.length, maxIndex); index++) {
    const head = text.slice(0, index);
    const letter = text.charAt(index);
    const tail = text.slice(index + 1);
    edits.push(head + tail, head + tail.charAt(0) + letter + tail.slice(1));
    for (const other of ALPHABET) {
      edits.push(head + other + tail, head + other + letter + tail);
    }
  }
  return edits;
}

/** The first `length` letters of every term that is one edit from `form`. */
export function listCorrectedPrefixes(
  form: WordForm,
  length: number,
): string[] {
  const prefixes = [...new Set([form.term, form.spelling])]
    .flatMap(text => listSingleEdits(text, length))
    .map(edit => collapseDigraphs(edit).slice(0, length));
  return [...new Set(prefixes)];
}
