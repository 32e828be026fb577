export type Question<Value extends string = string> = {
  id: string;
  text: string;
  options: { value: Value; label: string }[];
};

/** The user's answers, by the id of their question. */
export type Answers = Readonly<Record<string, string>>;

/** Its answer is any weight in micrograms, not only one of the options. */
export const TIN_SIZE = "tinSize";

/** Puts a question, once however often it comes up, and gives its answer if there is one yet. */
export type Ask = <Value extends string>(
  id: string,
  word: () => Omit<Question<Value>, "id">,
) => Value | undefined;

export const newInterview = (answers: Answers): { ask: Ask; asked: Question[] } => {
  const asked: Question[] = [];
  const ids = new Set<string>();
  const ask = <Value extends string>(
    id: string,
    word: () => Omit<Question<Value>, "id">,
  ): Value | undefined => {
    if (!ids.has(id)) asked.push({ id, ...word() });
    ids.add(id);
    return answers[id] as Value | undefined;
  };
  return { ask, asked };
};

export const unanswered = (questions: readonly Question[], answers: Answers): Question[] =>
  questions.filter(({ id }) => answers[id] === undefined);
