import { createStore } from 'zustand';
import type { Edit } from '@/core/route/edits';
import { layOut, type Answer, type Layout, type Question } from '@/core/route/layout';
import { PLAN_MAX_LEGS, type Course, type Plan } from '@/core/route/plan';
import { ApiError } from '@/services/api/ApiError';
import { messageOf } from '@/utils/errors';

const UNDO_STEPS = 200;
const QUESTIONS_AT_ONCE = 4;
/** One bar of signal counts as online, and must not hold up a save for minutes. */
const SETTLING_PATIENCE_MS = 10_000;

export interface PlannerState {
  plan: Plan;
  layout: Layout;
  past: Plan[];
  future: Plan[];
  /** Some question failed for a reason that may pass. */
  canRetry: boolean;
}

export type AskServer = (question: Question, signal: AbortSignal) => Promise<Course>;

const mayPass = (answer: Answer) => 'isTemporary' in answer && answer.isTemporary;

/** One route being edited: its history, and the questions that its legs put to the server. */
export class RoutePlanner {
  readonly store;
  private readonly answers = new Map<string, Answer>();
  private readonly asking = new Map<string, AbortController>();
  private isOnline = true;
  private isRunning = false;

  constructor(
    plan: Plan,
    private readonly askServer: AskServer,
  ) {
    const layout = layOut(plan, this.answers, this.isOnline);
    this.store = createStore<PlannerState>(() => ({
      plan,
      layout,
      past: [],
      future: [],
      canRetry: false,
    }));
  }

  /** Asks the server what it needs to until `stop`. Call it again when the connection changes. */
  run(isOnline: boolean): void {
    const { layout, canRetry } = this.store.getState();
    const isLayoutStale = canRetry || isOnline !== this.isOnline;
    this.isOnline = isOnline;
    this.isRunning = true;
    if (isLayoutStale) this.retry();
    else this.askOnly(layout.questions);
  }

  stop(): void {
    this.isRunning = false;
    this.askOnly([]);
  }

  /** False if the edit was refused because the route has as many points as it may. */
  apply(edit: Edit): boolean {
    const { plan, layout, past } = this.store.getState();
    const edited = edit(plan, layout);
    if (edited.legs.length > Math.max(PLAN_MAX_LEGS, plan.legs.length)) return false;
    if (edited !== plan)
      this.show({ plan: edited, past: [...past, plan].slice(-UNDO_STEPS), future: [] });
    return true;
  }

  undo(): void {
    const { plan, past, future } = this.store.getState();
    const previous = past.at(-1);
    if (previous) this.show({ plan: previous, past: past.slice(0, -1), future: [plan, ...future] });
  }

  redo(): void {
    const { plan, past, future } = this.store.getState();
    if (future[0]) this.show({ plan: future[0], past: [...past, plan], future: future.slice(1) });
  }

  retry(): void {
    for (const [key, answer] of this.answers) if (mayPass(answer)) this.answers.delete(key);
    this.show({ canRetry: false });
  }

  /** Resolves once every question has been answered or has failed, or the wait has grown long. */
  settled(): Promise<PlannerState> {
    return new Promise((resolve) => {
      const finish = () => {
        clearTimeout(patience);
        unsubscribe();
        resolve(this.store.getState());
      };
      const check = ({ layout }: PlannerState) => layout.questions.length === 0 && finish();
      const patience = setTimeout(finish, SETTLING_PATIENCE_MS);
      const unsubscribe = this.store.subscribe(check);
      check(this.store.getState());
    });
  }

  private show(change: Partial<PlannerState>): void {
    const layout = layOut(change.plan ?? this.store.getState().plan, this.answers, this.isOnline);
    this.store.setState({ ...change, layout });
    if (this.isRunning) this.askOnly(layout.questions);
  }

  private askOnly(questions: Question[]): void {
    const wanted = new Set(questions.map(({ key }) => key));
    for (const [key, request] of this.asking) {
      if (wanted.has(key)) continue;
      request.abort();
      this.asking.delete(key);
    }
    for (const question of questions) {
      if (this.asking.size < QUESTIONS_AT_ONCE && !this.asking.has(question.key))
        void this.ask(question);
    }
  }

  private async ask(question: Question): Promise<void> {
    const request = new AbortController();
    this.asking.set(question.key, request);
    const answer = await this.askServer(question, request.signal).catch((error: unknown) => ({
      reason: messageOf(error),
      isTemporary: !(error instanceof ApiError) || error.isTemporary,
    }));
    if (request.signal.aborted) return;
    this.asking.delete(question.key);
    this.answers.set(question.key, answer);
    this.show(mayPass(answer) ? { canRetry: true } : {});
  }
}
