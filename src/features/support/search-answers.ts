import { support } from '@/locales/en/support';
import type { Translator } from '@/locales/use-translation';

type AnswerId = keyof typeof support.help.answers;

export interface HelpAnswer {
  id: AnswerId;
  question: string;
  answer: string;
}

const ANSWER_IDS = Object.keys(support.help.answers) as AnswerId[];

/** Returns the answers that contain every term of `search`, with matches in the question first. */
export function searchAnswers({ t }: Translator, search: string): HelpAnswer[] {
  const terms = search.toLowerCase().split(/[\s?？,，.。]+/);
  const containsTerms = (text: string): boolean => terms.every((term) => text.toLowerCase().includes(term));
  const matches = ANSWER_IDS.map((id) => ({
    id,
    question: t(`support.help.answers.${id}.question`),
    answer: t(`support.help.answers.${id}.answer`),
  })).filter(({ question, answer }) => containsTerms(`${question} ${answer}`));
  return [
    ...matches.filter(({ question }) => containsTerms(question)),
    ...matches.filter(({ question }) => !containsTerms(question)),
  ];
}
