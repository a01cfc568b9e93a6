import documents from './documents.json';

export type DocumentId = keyof typeof documents;

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

export const DOCUMENTS: Record<DocumentId, LegalDocument> = documents;
