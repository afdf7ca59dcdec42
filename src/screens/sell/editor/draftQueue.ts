/** Passed to the editor when its draft is one of several that are published in sequence. */
export interface DraftQueue {
  /** 1-based. */
  position: number;
  total: number;
  onPublished(): void;
  onSkip(): void;
}
