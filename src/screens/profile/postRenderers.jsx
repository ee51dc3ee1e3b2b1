import { QuestionCard } from '@components/question/QuestionCard';
import { AnswerCard } from './AnswerCard';

export function renderQuestion({ item }) {
  return <QuestionCard question={item} />;
}

export function renderAnswer({ item }) {
  return <AnswerCard reply={item} />;
}
