import {toast} from './feedback';

const NOTICEABLE = 800;
const REPEAT = 3_000;

/** Shows a message for as long as a task keeps the practitioner waiting. */
export function explainWait<Result>(message: string, task: Promise<Result>) {
  let timer = setTimeout(function show() {
    toast(message);
    timer = setTimeout(show, REPEAT);
  }, NOTICEABLE);
  return task.finally(() => clearTimeout(timer));
}
