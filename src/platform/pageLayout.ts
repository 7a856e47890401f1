/** An A4 page, in points. Shared by the printer adapter and the packet's style sheet. */
export const PAGE_LAYOUT = { width: 595, height: 842, margin: 40 } as const;
