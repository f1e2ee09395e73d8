import { create } from 'zustand';

export interface ImportProgress {
  fileName: string;
  /** Null while saving, which cannot be cancelled. */
  fractionRead: number | null;
}

interface ImportState {
  progress: ImportProgress | null;
  isFileHovering: boolean;
}

export const useImportStore = create<ImportState>(() => ({
  progress: null,
  isFileHovering: false,
}));
