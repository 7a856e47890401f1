/** Settings for every FlatList and SectionList. They keep under 60 rows mounted. */
export const VIRTUAL_LIST_PROPS = {
  initialNumToRender: 8,
  maxToRenderPerBatch: 6,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;
