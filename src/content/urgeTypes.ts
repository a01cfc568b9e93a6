import urgeTypes from './urgeTypes.json';

export interface UrgeType {
  id: string;
  label: string;
  nextStep: string;
  detail: string;
}

export const URGE_TYPES: readonly UrgeType[] = urgeTypes;

export function getUrgeType(id: string): UrgeType {
  const urgeType = URGE_TYPES.find(candidate => candidate.id === id);
  if (urgeType === undefined) {
    throw new Error(`Unknown urge type id "${id}"`);
  }
  return urgeType;
}
