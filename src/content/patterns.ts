import patterns from './patterns.json';

export interface ControlPattern {
  id: string;
  title: string;
  summary: string;
  description: string;
  examples: string[];
  feelings: string;
  suggestions: string[];
}

export const PATTERNS: readonly ControlPattern[] = patterns;

export function getPattern(id: string): ControlPattern {
  const pattern = PATTERNS.find(candidate => candidate.id === id);
  if (pattern === undefined) {
    throw new Error(`Unknown pattern id "${id}"`);
  }
  return pattern;
}
