// `passageText` reads as plain text and still keeps its layout: one line per paragraph, a leading
// tab on each line of poetry, an empty line between stanzas, and verse numbers in superscript.

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export const verseMark = (verse: number): string =>
  `${String(verse).replace(/\d/g, digit => SUPERSCRIPT_DIGITS[Number(digit)])}\u00a0`;

export interface PassageLine {
  poetry: boolean;
  startsBlock: boolean;
  runs: { verse: string; text: string }[];
}

export function parsePassage(passageText: string): PassageLine[] {
  return passageText.split('\n\n').flatMap(block =>
    block.split('\n').map((line, index) => ({
      poetry: line.startsWith('\t'),
      startsBlock: index === 0,
      runs: [...line.trim().matchAll(/([⁰¹²³⁴-⁹]*)\u00a0?([^⁰¹²³⁴-⁹]+)/g)].map(([, mark, text]) => ({
        verse: mark.replace(/./g, digit => String(SUPERSCRIPT_DIGITS.indexOf(digit))),
        text,
      })),
    })),
  );
}
