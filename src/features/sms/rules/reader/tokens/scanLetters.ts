import { LEXICON, type Word } from './lexicon';
import { createToken, type Token } from './token';

const LOWER_A = 'a'.charCodeAt(0);
const LETTER_COUNT = 26;
/** The state after letters that begin no known word. All of its transitions lead back to it. */
const DEAD_STATE = 0;
const START_STATE = 1;

/** A trie over the letters a to z. Walking it finds a word without copying or hashing its text. */
function buildLetterTrie(): { transitions: Uint16Array; wordsByState: (Word | undefined)[] } {
  const words = [...LEXICON.values()].filter(({ text }) => /^[a-z]+$/.test(text));
  const maxStateCount = words.reduce((count, { text }) => count + text.length, START_STATE + 1);
  const transitions = new Uint16Array(maxStateCount * LETTER_COUNT);
  const wordsByState: (Word | undefined)[] = [undefined, undefined];
  for (const word of words) {
    let state = START_STATE;
    for (let index = 0; index < word.text.length; index++) {
      const cell = state * LETTER_COUNT + word.text.charCodeAt(index) - LOWER_A;
      if (transitions[cell] === DEAD_STATE) transitions[cell] = wordsByState.push(undefined) - 1;
      state = transitions[cell] ?? DEAD_STATE;
    }
    wordsByState[state] = word;
  }
  return { transitions, wordsByState };
}

const { transitions: TRANSITIONS, wordsByState: WORDS_BY_STATE } = buildLetterTrie();

/** Reads the run of the letters a to z at `start`, which may be empty, as a `word` token. */
export function scanLetters(text: string, start: number): Token {
  let state = START_STATE;
  let end = start;
  for (const { length } = text; end < length; end++) {
    const letter = text.charCodeAt(end) - LOWER_A;
    if (letter < 0 || letter >= LETTER_COUNT) break;
    state = TRANSITIONS[state * LETTER_COUNT + letter] ?? DEAD_STATE;
  }
  const word = WORDS_BY_STATE[state];
  return createToken('word', word?.text ?? text.slice(start, end), start, word);
}
