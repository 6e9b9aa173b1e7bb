export const KIND_LABELS = {
  concept: 'Concept',
  internals: 'Internals',
  comparison: 'Comparison',
};
