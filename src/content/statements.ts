import statements from './statements.json';

export interface Statement {
  /** Stored with each answer, so an id never moves to a different statement. */
  id: number;
  text: string;
}

export const STATEMENTS: readonly Statement[] = statements;
