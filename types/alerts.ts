export interface Alert {
  /** A new notification replaces the one with the same id, shown or still waiting. */
  id: string;
  title: string;
  body: string;
}

export type Buzz = 'warning' | 'success';
