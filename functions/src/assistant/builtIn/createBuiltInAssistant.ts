import { composeAnswer } from "./answers/composeAnswer";
import { chooseIntent } from "./chooseIntent";
import { diagnoseProblem } from "./diagnoseProblem";
import { createKnowledgeBase, type KnowledgeBase } from "./knowledgeBase";
import { parseQuestion } from "./parseQuestion";
import { rankIntents } from "./rankIntents";
import { resolvePlants } from "./resolvePlants";
import { chooseLanguage } from "./text/words";
import type {
  AssistantContent,
  BuiltInAnswer,
  BuiltInAssistant,
  QuestionInput,
} from "./types";

function answerQuestion(
  knowledge: KnowledgeBase,
  input: QuestionInput
): BuiltInAnswer {
  const language = chooseLanguage(input.question, input.language);
  const tokens = knowledge.tokenizeText(input.question);
  const plants = resolvePlants(knowledge, input, tokens);
  const question = parseQuestion(tokens, plants);
  const articleMatches = knowledge.searchArticles(question.terms);
  const rankedIntents = rankIntents(knowledge, question, articleMatches);
  const intent = chooseIntent(question, rankedIntents, input.previousSubject);
  return composeAnswer(intent, {
    knowledge,
    input,
    language,
    question,
    articleMatches,
    rankedIntents,
  });
}

/** Indexes `content`, which is slow, so keep the result between questions. */
export function createBuiltInAssistant(
  content: AssistantContent
): BuiltInAssistant {
  const knowledge = createKnowledgeBase(content);
  return {
    answerQuestion: (input) => answerQuestion(knowledge, input),
    diagnoseProblem: (input) => diagnoseProblem(knowledge, input),
  };
}
