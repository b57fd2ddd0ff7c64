export const PATTERNS = ['solid', 'striped', 'checked', 'dotted', 'floral', 'print'] as const;
export type Pattern = (typeof PATTERNS)[number];

export const PATTERN_LABELS: Record<Pattern, string> = {
  solid: 'Solid',
  striped: 'Striped',
  checked: 'Checked',
  dotted: 'Dotted',
  floral: 'Floral',
  print: 'Print',
};

export const AVAILABILITY_STATUSES = ['available', 'laundry', 'storage', 'archived'] as const;
export type AvailabilityStatus = (typeof AVAILABILITY_STATUSES)[number];

export const AVAILABILITY_LABELS: Record<AvailabilityStatus, string> = {
  available: 'Available',
  laundry: 'In laundry',
  storage: 'In storage',
  archived: 'Archived',
};

export const WARMTH_LEVELS = [1, 2, 3, 4, 5] as const;
export type WarmthLevel = (typeof WARMTH_LEVELS)[number];

export const WARMTH_LABELS: Record<WarmthLevel, string> = {
  1: 'Very light',
  2: 'Light',
  3: 'Medium',
  4: 'Warm',
  5: 'Very warm',
};

export const FORMALITY_LEVELS = [1, 2, 3, 4, 5] as const;
export type FormalityLevel = (typeof FORMALITY_LEVELS)[number];

export const FORMALITY_LABELS: Record<FormalityLevel, string> = {
  1: 'Relaxed',
  2: 'Casual',
  3: 'Smart casual',
  4: 'Smart',
  5: 'Formal',
};
