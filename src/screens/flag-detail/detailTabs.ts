export const DETAIL_TABS = ['overview', 'dependencies', 'tests', 'log'] as const;
export type DetailTab = (typeof DETAIL_TABS)[number];
