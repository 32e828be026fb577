const LETTERS: Record<string, string> = { ß: "ss", ø: "o", æ: "ae", œ: "oe", đ: "d", ð: "d", ł: "l", ı: "i" };

/** Text without letter case, accents or punctuation. Plain ASCII skips normalising, which is a native call on a phone. */
export const fold = (text: string): string =>
  (/[^ -~]/.test(text) ? text.normalize("NFKD") : text)
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u2027]/g, "")
    .replace(/[ßøæœđðłı]/g, (letter) => LETTERS[letter] ?? letter);

/** What a search looks in. Each part loses its spaces, so that "gl pease" finds "G. L. Pease". */
export const searchKey = (...parts: (string | null)[]): string =>
  parts.map((part) => fold(part ?? "").replace(/\s+/g, "")).join(" ");

export const searchWords = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

export const matchesAll = (key: string, words: readonly string[]): boolean =>
  words.every((word) => key.includes(word));

/** A key that puts names in a reader's order: "éclat" beside "Egg", "No. 9" before "No. 10". */
export const nameOrderKey = (name: string): string =>
  fold(name).replace(/\d+/g, (run) => run.padStart(8, "0"));
