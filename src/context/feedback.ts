import {useState} from 'react';
import {create} from 'zustand';
import type {IconName} from '../components/Icon';
import {messageOf} from '../utils/problem';

export type Answer<Value> = {
  value: Value;
  title: string;
  icon?: IconName;
  destructive?: boolean;
};

export type Question<Value = unknown> = {
  title: string;
  message?: string;
  /** One answer shows as a button beside Cancel; more show as a menu. */
  answers: Answer<Value>[];
  cancelTitle?: string;
};

type Asked = Question & {settle: (index: number | null) => void};

/** What FeedbackLayer shows. */
export const useFeedback = create<{
  questions: Asked[];
  toast: {message: string} | null;
}>(() => ({questions: [], toast: null}));

/** Resolves with the chosen answer's value, or null when dismissed. */
export const choose = <const Value>(question: Question<Value>) =>
  new Promise<Value | null>(resolve => {
    const asked: Asked = {
      ...question,
      settle(index) {
        useFeedback.setState(({questions}) => ({
          questions: questions.filter(other => other !== asked),
        }));
        resolve(
          index === null ? null : (question.answers[index]?.value ?? null),
        );
      },
    };
    useFeedback.setState(({questions}) => ({questions: [...questions, asked]}));
  });

export async function confirm({
  confirmTitle,
  destructive,
  ...question
}: Omit<Question, 'answers'> & {confirmTitle: string; destructive?: boolean}) {
  const answers = [{value: true, title: confirmTitle, destructive}];
  return (await choose({...question, answers})) === true;
}

/** A message that stays until it is read. */
export const tell = (title: string, message: string) =>
  choose({title, message, answers: [], cancelTitle: 'OK'});

/** A passing confirmation. Failures use `tell`, which cannot be missed. */
export const toast = (message: string) =>
  useFeedback.setState({toast: {message}});

/** Runs a task, showing its failure under `failureTitle`; `busy` holds meanwhile. */
export function useTask(failureTitle: string) {
  const [busy, setBusy] = useState(false);
  async function run(task: () => Promise<unknown>) {
    setBusy(true);
    try {
      await task();
    } catch (error) {
      void tell(failureTitle, messageOf(error));
    } finally {
      setBusy(false);
    }
  }
  return {run, busy};
}
