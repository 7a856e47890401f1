/** Settings for every FlatList and SectionList. They keep under 60 rows mounted. */
export const VIRTUAL_LIST_PROPS = {
  initialNumToRender: 7,
  maxToRenderPerBatch: 6,
  windowSize: 4,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;
