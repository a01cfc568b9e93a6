import milestones from './milestones.json';

export interface Milestone {
  days: number;
  title: string;
  note: string;
}

export const MILESTONES: readonly Milestone[] = milestones;

export function getMilestone(days: number): Milestone {
  const milestone = MILESTONES.find(candidate => candidate.days === days);
  if (milestone === undefined) {
    throw new Error(`No milestone has days = ${days}`);
  }
  return milestone;
}
